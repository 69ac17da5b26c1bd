import { type ReactNode, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { Plan } from '../../domain/plan';
import type { Recipe } from '../../domain/planMeta';
import { selectRecipe } from '../../domain/progress';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRecordsStore } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';
import { useWriteGuard } from '../common/useWriteGuard';
import { RecipeCard } from './RecipeCard';

/** How much narrower than the screen's content a card is, so that the next one shows. */
const NEXT_CARD_PREVIEW_WIDTH = 32;

type RecipeCarouselProps = {
  plan: Plan;
  recipes: Recipe[];
  viewedRecipe: Recipe;
  onViewedRecipeChange: (recipeName: string) => void;
};

/** The scroll position decides which recipe is in view. */
export function RecipeCarousel({
  plan,
  recipes,
  viewedRecipe,
  onViewedRecipeChange,
}: RecipeCarouselProps): ReactNode {
  const updatePlan = useRecordsStore((state) => state.updatePlan);
  const guardWrite = useWriteGuard();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();

  const hasAlternatives = recipes.length > 1;
  const cardWidth = (size?.width ?? 0) - (hasAlternatives ? NEXT_CARD_PREVIEW_WIDTH : 0);
  const cardInterval = cardWidth + spacing.md;

  function scrollToRecipe(recipe: Recipe, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: recipes.indexOf(recipe) * cardInterval, animated });
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const recipe = recipes[Math.round(event.nativeEvent.contentOffset.x / cardInterval)];
    if (recipe) onViewedRecipeChange(recipe.name);
  }

  function toggleRecipe(recipe: Recipe): void {
    const recipeName = plan.selectedGroup === recipe.name ? null : recipe.name;
    scrollToRecipe(recipe, !isMotionReduced);
    void guardWrite(updatePlan(plan.id, (current, now) => selectRecipe(current, recipeName, now)));
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {size && (
        <ScrollView
          ref={scrollViewRef}
          testID="recipe-carousel"
          horizontal
          snapToInterval={cardInterval}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={() => scrollToRecipe(viewedRecipe, false)}
          style={styles.carousel}
          contentContainerStyle={styles.content}
        >
          {recipes.map((recipe) => (
            <RecipeCard
              key={recipe.name}
              recipe={recipe}
              width={cardWidth}
              isViewed={hasAlternatives && recipe === viewedRecipe}
              isSelected={recipe.name === plan.selectedGroup}
              onTitlePress={() => scrollToRecipe(recipe, !isMotionReduced)}
              onToggle={hasAlternatives ? () => toggleRecipe(recipe) : undefined}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: spacing.xxl },
  carousel: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
