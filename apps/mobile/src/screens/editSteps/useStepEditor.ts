import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { createStep, type Plan, type Step } from '../../domain/plan';
import { getRecipeSteps } from '../../domain/recipes';
import {
  editStep,
  insertStep,
  moveStep,
  removeStep,
  type StepTextFields,
} from '../../domain/stepEditing';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useRecordsStore } from '../../state/StoresProvider';
import { useWriteGuard } from '../common/useWriteGuard';

export type StepEditor = {
  /** The steps being edited. The indexes of `moveStep` refer to this list. */
  steps: Step[];
  canDeleteStep: boolean;
  addStep: (textFields: StepTextFields) => Promise<unknown>;
  editStep: (step: Step, textFields: StepTextFields) => Promise<unknown>;
  moveStep: (fromIndex: number, toIndex: number) => void;
  deleteStep: (step: Step) => void;
};

export function useStepEditor(plan: Plan, recipeName: string | null): StepEditor {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const updatePlan = useRecordsStore((state) => state.updatePlan);
  const guardWrite = useWriteGuard();
  const steps = getRecipeSteps(plan, recipeName);

  function saveInsertion(step: Step): Promise<unknown> {
    return updatePlan(plan.id, (current, now) => insertStep(current, step, now));
  }

  function offerUndo(deletedStep: Step): void {
    showToast({
      face: 'default',
      message: t('editSteps.deleted'),
      action: {
        label: t('editSteps.undo'),
        onPress: () => void guardWrite(saveInsertion(deletedStep)),
      },
    });
  }

  return {
    steps,
    canDeleteStep: plan.steps.length > 1,

    addStep(textFields) {
      const order = Math.max(...steps.map((step) => step.order)) + 1;
      const content = { ...textFields, group: recipeName, region: null, cheer: '' };
      return saveInsertion(createStep(content, { id: randomUUID(), planId: plan.id, order }));
    },

    editStep: (step, textFields) =>
      updatePlan(plan.id, (current, now) => editStep(current, step.id, textFields, now)),

    moveStep(fromIndex, toIndex) {
      const step = steps[fromIndex];
      const target = steps[toIndex];
      if (!step || !target) return;
      const write = updatePlan(plan.id, (current, now) =>
        moveStep(current, step.id, target.order, now),
      );
      void guardWrite(write, () =>
        announceMessage(t('editSteps.moved', { stepNumber: toIndex + 1 })),
      );
    },

    deleteStep(step) {
      const write = updatePlan(plan.id, (current, now) => removeStep(current, step.id, now));
      void guardWrite(write, () => offerUndo(step));
    },
  };
}
