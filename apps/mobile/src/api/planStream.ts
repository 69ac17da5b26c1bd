import { createParser, type EventSourceMessage } from 'eventsource-parser';

import type { PlanContent, StepContent } from '../domain/plan';
import { ApiError } from './apiError';
import { parseError, parsePlan, parseStep, parseTitle } from './responseParsing';

/** What has arrived of a plan that the model is still writing. It is shown, never saved. */
export type PlanPreview = { title?: string; steps: StepContent[] };

/** Reads the events of `POST /generate` up to the final `plan` or `error` event. */
export async function readPlanStream(
  body: ReadableStream<Uint8Array>,
  onPreview: (preview: PlanPreview) => void,
): Promise<PlanContent> {
  let preview: PlanPreview = { steps: [] };
  for await (const message of readEvents(body)) {
    if (message.event === 'plan') return parsePlan(message.data);
    if (message.event === 'error') throw parseError(message.data);
    preview = extendPreview(preview, message);
    onPreview(preview);
  }
  throw new ApiError('malformed');
}

function extendPreview(preview: PlanPreview, { event, data }: EventSourceMessage): PlanPreview {
  if (event === 'plan_header') return { ...preview, title: parseTitle(data) };
  const step = event === 'step' ? parseStep(data) : undefined;
  return step ? { ...preview, steps: [...preview.steps, step] } : preview;
}

async function* readEvents(body: ReadableStream<Uint8Array>): AsyncGenerator<EventSourceMessage> {
  const parsedEvents: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => parsedEvents.push(event) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    yield* parsedEvents.splice(0);
  }
}
