import { useState } from 'react';

import type { Plan, Step } from '../../domain/plan';
import { getRemainingSteps } from '../../domain/progress';
import { useStepToggle } from '../common/useStepToggle';

type FocusQueue = { step?: Step; nextStep?: Step; finishStep: () => void; skipStep: () => void };

/** Walks through the unticked steps. A skipped step comes back after the last one. */
export function useFocusQueue(plan: Plan, onCompleted: () => void): FocusQueue {
  const [startStepId, setStartStepId] = useState<string | null>(null);
  const toggleStep = useStepToggle('aboveButtons', onCompleted);
  const [firstRemainingStep, nextStep] = getRemainingSteps(plan, startStepId);

  return {
    // The final step stays on screen while its tick is being stored.
    step: firstRemainingStep ?? plan.steps.find(({ id }) => id === startStepId),
    nextStep,
    finishStep() {
      if (!firstRemainingStep) return;
      // Starting the queue here brings this step back if its tick cannot be stored.
      setStartStepId(firstRemainingStep.id);
      toggleStep(firstRemainingStep);
    },
    skipStep() {
      if (nextStep) setStartStepId(nextStep.id);
    },
  };
}
