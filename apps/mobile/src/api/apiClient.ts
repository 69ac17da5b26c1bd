import type { PlanContent } from '../domain/plan';
import { applyTimeout, TimeoutError } from '../domain/timeout';
import { ApiError } from './apiError';
import type { GenerateRequest } from './generated/types.gen';
import { zRemoteConfig } from './generated/zod.gen';
import { type PlanPreview, readPlanStream } from './planStream';
import { parseError } from './responseParsing';

const GENERATION_TIMEOUT_MS = 45_000;

type GenerateOptions = { signal: AbortSignal; onPreview: (preview: PlanPreview) => void };

export type ApiClient = {
  fetchFreePlans: () => Promise<number>;
  /** Rejects with `ApiError`. Once `signal` is aborted, the outcome has no meaning. */
  generatePlan: (request: GenerateRequest, options: GenerateOptions) => Promise<PlanContent>;
};

export function createApiClient(apiUrl: string): ApiClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function requestPlan(
    request: GenerateRequest,
    { signal, onPreview }: GenerateOptions,
  ): Promise<PlanContent> {
    const response = await fetch(`${baseUrl}/generate`, {
      method: 'POST',
      headers: { Accept: 'text/event-stream', 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw parseError(await response.text());
    if (!response.body) throw new ApiError('malformed');
    return readPlanStream(response.body, onPreview);
  }

  return {
    async fetchFreePlans() {
      const response = await fetch(`${baseUrl}/config`, { credentials: 'omit' });
      if (!response.ok) throw parseError(await response.text());
      return zRemoteConfig.parse(await response.json()).freePlans;
    },

    async generatePlan(request, { signal, onPreview }) {
      const abortController = new AbortController();
      if (signal.aborted) abortController.abort();
      signal.addEventListener('abort', () => abortController.abort());
      try {
        const plan = requestPlan(request, { signal: abortController.signal, onPreview });
        return await applyTimeout(plan, GENERATION_TIMEOUT_MS);
      } catch (error) {
        // Closing the connection makes the server stop the model.
        abortController.abort();
        if (error instanceof ApiError) throw error;
        throw new ApiError(error instanceof TimeoutError ? 'timeout' : 'network', { cause: error });
      }
    },
  };
}
