import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useOverlay } from '../../components/overlay/OverlayProvider';
import { ScreenBody } from '../../components/Screen';
import { getRecipes, getRecipeSteps } from '../../domain/recipes';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlan } from '../../state/usePlan';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { useStepToggle } from '../common/useStepToggle';
import { useToastCleanup } from '../common/useToastCleanup';
import { CompletionCard } from './CompletionCard';
import { PlanHeader } from './PlanHeader';
import { PlanIntroduction, PlanSummary } from './PlanIntroduction';
import { PlanMenu } from './PlanMenu';
import { PlanPhoto } from './PlanPhoto';
import { RecipeCarousel } from './RecipeCarousel';
import { StepList } from './StepList';
import { useStepSelection } from './useStepSelection';

/** A longer title scrolls with the steps instead of taking their room. */
const MAX_FIXED_TITLE_LENGTH = 44;

export function PlanDetailScreen({ navigation, route }: RootScreenProps<'PlanDetail'>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isCompact = useIsCompactLayout();
  const { showOverlay } = useOverlay();
  useToastCleanup();

  const { planId } = route.params;
  const plan = usePlan(planId);
  const recipes = getRecipes(plan);
  const [viewedRecipeName, setViewedRecipeName] = useState(plan.selectedGroup);
  const viewedRecipe = recipes.find((recipe) => recipe.name === viewedRecipeName) ?? recipes[0];
  const recipeName = viewedRecipe?.name ?? null;
  const steps = getRecipeSteps(plan, recipeName);

  const { selectedStepId, toggleSelection, revealStep, scrollViewRef, contentRef, selectedRowRef } =
    useStepSelection(plan.status === 'completed');
  const toggleStep = useStepToggle('bottom');

  function openMenu(): void {
    showOverlay(
      <PlanMenu
        plan={plan}
        onEditSteps={() => navigation.navigate('EditSteps', { planId, recipeName })}
        onDeleted={() => navigation.goBack()}
      />,
    );
  }

  const header = (
    <PlanHeader plan={plan} onFocus={() => navigation.navigate('Focus', { planId })} />
  );
  const isHeaderFixed = !isCompact && plan.title.length <= MAX_FIXED_TITLE_LENGTH;

  return (
    <View style={styles.screen}>
      <PlanPhoto
        plan={plan}
        steps={steps}
        selectedStepId={selectedStepId}
        onMarkerPress={revealStep}
        onBack={() => navigation.goBack()}
        onOpenViewer={() => navigation.navigate('PhotoViewer', { planId, recipeName })}
        onOpenMenu={openMenu}
      />
      <View style={styles.sheet}>
        {isHeaderFixed && <View style={styles.fixedHeader}>{header}</View>}
        <ScreenBody ref={scrollViewRef}>
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
          >
            {!isHeaderFixed && header}
            <CompletionCard
              plan={plan}
              onNewPhoto={() => navigation.popTo('Tabs', { screen: 'Capture' })}
            />
            {viewedRecipe && (
              <RecipeCarousel
                plan={plan}
                recipes={recipes}
                viewedRecipe={viewedRecipe}
                onViewedRecipeChange={setViewedRecipeName}
              />
            )}
            <PlanIntroduction plan={plan} />
            <StepList
              topic={plan.topic}
              recipeName={recipeName}
              steps={steps}
              selectedStepId={selectedStepId}
              selectedRowRef={selectedRowRef}
              onSelect={toggleSelection}
              onToggle={toggleStep}
            />
            {plan.topic === 'cook' && <PlanSummary plan={plan} />}
          </View>
        </ScreenBody>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  fixedHeader: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingTop: 1 },
}));
