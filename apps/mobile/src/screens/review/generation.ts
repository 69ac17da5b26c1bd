import { ApiError, type ApiFailure } from '../../api/apiError';
import type { PlanPreview } from '../../api/planStream';
import type { Language } from '../../domain/language';
import type { Draft, PlanContent } from '../../domain/plan';
import type { Services } from '../../services/services';
import { canCreatePlan, type Stores } from '../../state/stores';
import { classifyWriteError, type WriteFailure } from '../../storage/writeFailure';

export type GenerationFailure = ApiFailure | WriteFailure | 'unreadablePhoto';

/** A plan that arrived but is not saved yet. Retry saves it without generating again. */
export type ReceivedPlan = { content: PlanContent; language: Language };

export type GenerationProgress = { status: 'generating' | 'saving'; preview: PlanPreview };
export type FailedGeneration = {
  status: 'failed';
  failure: GenerationFailure;
  receivedPlan?: ReceivedPlan;
};
type GenerationOutcome =
  | { status: 'saved'; planId: string }
  | { status: 'noQuota' | 'offline' | 'cancelled' }
  | FailedGeneration;

type GenerationAttempt = {
  services: Services;
  stores: Stores;
  language: Language;
  saveDraft: () => Promise<Draft>;
  receivedPlan?: ReceivedPlan;
  signal: AbortSignal;
  onProgress: (progress: GenerationProgress) => void;
};

class UnreadablePhotoError extends Error {}

/** Runs Make plan: stores the draft, checks quota and connectivity, generates, and saves. Never rejects. */
export async function runGeneration(attempt: GenerationAttempt): Promise<GenerationOutcome> {
  const { services, stores, signal } = attempt;
  let { receivedPlan } = attempt;
  try {
    const draft = await attempt.saveDraft();
    if (!receivedPlan) {
      if (!(await checkQuota(stores))) return { status: 'noQuota' };
      if (stores.networkStore.getState().isOffline) return { status: 'offline' };
      receivedPlan = await requestPlan(draft, attempt);
    }
    if (signal.aborted) return { status: 'cancelled' };
    attempt.onProgress({ status: 'saving', preview: receivedPlan.content });
    const plan = await stores.recordsStore
      .getState()
      .savePlan(draft, receivedPlan.content, receivedPlan.language);
    return { status: 'saved', planId: plan.id };
  } catch (error) {
    return { status: 'failed', failure: classifyError(error, services), receivedPlan };
  }
}

/** Asks the store before it refuses, because the user may have subscribed on another device. */
async function checkQuota(stores: Stores): Promise<boolean> {
  if (!canCreatePlan(stores)) await stores.accessStore.getState().refreshEntitlement();
  return canCreatePlan(stores);
}

async function requestPlan(
  draft: Draft,
  { services, stores, language, signal, onProgress }: GenerationAttempt,
): Promise<ReceivedPlan> {
  onProgress({ status: 'generating', preview: { steps: [] } });
  const image = await services.photoStore.readBase64(draft.photoUri).catch((cause: unknown) => {
    throw new UnreadablePhotoError(`cannot read ${draft.photoUri}`, { cause });
  });
  const { stepSize, voice } = stores.settingsStore.getState().settings;
  const content = await services.api.generatePlan(
    { image, topicHint: draft.topicHint, stepSize, voice, language },
    { signal, onPreview: (preview) => onProgress({ status: 'generating', preview }) },
  );
  return { content, language };
}

function classifyError(error: unknown, { photoStore }: Services): GenerationFailure {
  if (error instanceof ApiError) return error.failure;
  if (error instanceof UnreadablePhotoError) return 'unreadablePhoto';
  return classifyWriteError(error, photoStore.getAvailableBytes());
}
