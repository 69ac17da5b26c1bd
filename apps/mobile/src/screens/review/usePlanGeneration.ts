import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Draft } from '../../domain/plan';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { RootNavigation } from '../../navigation/routes';
import { canCreatePlan } from '../../state/stores';
import { useServices, useStores } from '../../state/StoresProvider';
import { type FailedGeneration, type GenerationProgress, runGeneration } from './generation';

type GenerationState =
  { status: 'idle' | 'preparing' | 'awaitingPaywall' } | GenerationProgress | FailedGeneration;

type PlanGeneration = {
  generation: GenerationState;
  startGeneration: () => void;
  /** Aborts the running attempt, or clears a failure. */
  resetGeneration: () => void;
};

export function usePlanGeneration(saveDraft: () => Promise<Draft>): PlanGeneration {
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const stores = useStores();
  const language = useLanguage();
  const [generation, setGeneration] = useState<GenerationState>({ status: 'idle' });
  const attemptRef = useRef<AbortController | null>(null);

  async function runAttempt(): Promise<void> {
    if (attemptRef.current) return;
    attemptRef.current = new AbortController();
    const { signal } = attemptRef.current;
    setGeneration({ status: 'preparing' });

    const outcome = await runGeneration({
      services,
      stores,
      language,
      saveDraft,
      signal,
      receivedPlan: generation.status === 'failed' ? generation.receivedPlan : undefined,
      onProgress(progress) {
        if (!signal.aborted) setGeneration(progress);
      },
    });
    if (signal.aborted) return;
    abortAttempt();

    if (outcome.status === 'saved') {
      navigation.replace('PlanDetail', { planId: outcome.planId });
    } else if (outcome.status === 'noQuota') {
      setGeneration({ status: 'awaitingPaywall' });
      navigation.navigate('Paywall');
    } else {
      setGeneration(outcome.status === 'failed' ? outcome : { status: 'idle' });
    }
  }

  /** Aborting also drops whatever an attempt still reports after it has ended. */
  function abortAttempt(): void {
    attemptRef.current?.abort();
    attemptRef.current = null;
  }

  function resetGeneration(): void {
    abortAttempt();
    setGeneration({ status: 'idle' });
  }

  const handleFocus = useEffectEvent(() => {
    if (generation.status !== 'awaitingPaywall') return;
    if (canCreatePlan(stores)) void runAttempt();
    else resetGeneration();
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
  useEffect(() => () => attemptRef.current?.abort(), []);

  return { generation, startGeneration: () => void runAttempt(), resetGeneration };
}
