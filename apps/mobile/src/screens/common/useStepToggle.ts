import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCelebration } from '../../components/feedback/CelebrationProvider';
import type { ToastPlacement } from '../../components/feedback/Toast';
import { useToast } from '../../components/feedback/ToastProvider';
import type { Step } from '../../domain/plan';
import { getProgress, setStepDone } from '../../domain/progress';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useRecordsStore, useSettingsStore } from '../../state/StoresProvider';
import { useWriteGuard } from './useWriteGuard';

/**
 * Returns a function that ticks or unticks a step. Once a tick is stored it shows the cheer, and
 * when that tick completes the plan it plays the celebration and calls `onCompleted`.
 */
export function useStepToggle(
  placement: ToastPlacement,
  onCompleted?: () => void,
): (step: Step) => void {
  const { t } = useTranslation();
  const voice = useSettingsStore((state) => state.settings.voice);
  const updatePlan = useRecordsStore((state) => state.updatePlan);
  const guardWrite = useWriteGuard();
  const { showToast, hideToast } = useToast();
  const playCelebration = useCelebration();

  return useCallback(
    (step) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      const isTick = !step.done;
      const write = updatePlan(step.planId, (plan, now) => setStepDone(plan, step.id, isTick, now));

      void guardWrite(write, ({ previous, current }) => {
        const progressText = t('plan.progressCount', getProgress(current));
        if (!isTick) {
          hideToast();
          announceMessage(progressText);
          return;
        }
        const hasCompletedPlan = previous.status !== 'completed' && current.status === 'completed';
        const cheer = step.cheer || t(`voices.${voice}.cheer`);
        showToast({
          face: voice,
          message: cheer,
          announcement: `${cheer}\n${hasCompletedPlan ? t('plan.allDone') : progressText}`,
          placement: hasCompletedPlan ? 'bottom' : placement,
        });
        if (hasCompletedPlan) {
          playCelebration(voice);
          onCompleted?.();
        }
      });
    },
    [
      guardWrite,
      hideToast,
      onCompleted,
      placement,
      playCelebration,
      showToast,
      t,
      updatePlan,
      voice,
    ],
  );
}
