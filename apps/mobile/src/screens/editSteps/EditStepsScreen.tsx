import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Button } from '../../components/Button';
import { Plus } from '../../components/icons';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitleBar } from '../../components/TitleBar';
import type { Step } from '../../domain/plan';
import { getRecipes } from '../../domain/recipes';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlan } from '../../state/usePlan';
import { spacing } from '../../theme/layout';
import { useToastCleanup } from '../common/useToastCleanup';
import { DRAG_DELAY_MS, EditableStepRow } from './EditableStepRow';
import { StepDialog } from './StepDialog';
import { StepMenu } from './StepMenu';
import { useStepEditor } from './useStepEditor';

export function EditStepsScreen({ navigation, route }: RootScreenProps<'EditSteps'>): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const plan = usePlan(route.params.planId);
  // After a recipe's last step is deleted, the editor shows the whole plan.
  const recipeName =
    getRecipes(plan).find(({ name }) => name === route.params.recipeName)?.name ?? null;
  const editor = useStepEditor(plan, recipeName);
  // Waiting for the long press keeps the list from taking the swipe-back gesture.
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 60));
  useToastCleanup();

  function openStepDialog(step: Step): void {
    showOverlay(
      <StepDialog
        title={t('editSteps.edit')}
        step={step}
        onSave={(textFields) => editor.editStep(step, textFields)}
      />,
    );
  }

  return (
    <Screen>
      <TitleBar title={t('editSteps.title')} onBack={() => navigation.goBack()} />
      <ReorderableList
        testID="step-editor"
        data={editor.steps}
        keyExtractor={(step) => step.id}
        panGesture={dragGesture}
        onReorder={({ from, to }) => editor.moveStep(from, to)}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <Text variant="heading">{recipeName ?? plan.title}</Text>
            <Text variant="small" color="textSecondary">
              {t('editSteps.hint')}
            </Text>
          </>
        }
        renderItem={({ item: step, index }) => (
          <EditableStepRow
            step={step}
            stepNumber={index + 1}
            onEdit={() => openStepDialog(step)}
            onOpenMenu={() =>
              showOverlay(
                <StepMenu step={step} editor={editor} onEdit={() => openStepDialog(step)} />,
              )
            }
          />
        )}
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('editSteps.add')}
          onPress={() =>
            showOverlay(<StepDialog title={t('editSteps.add')} onSave={editor.addStep} />)
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.xs, paddingVertical: spacing.md },
});
