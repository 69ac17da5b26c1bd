// Replaces `fetch`, so that the app's real API client runs in every test.
import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

import type { GenerateRequest } from '../../../src/api/generated/types.gen';
import { buildContent } from '../builders';

export const API_URL = 'https://api.pinstep.test';

type Reply = Pick<Response, 'ok'> & { body: ReadableStream<Uint8Array> };

/** A status 200 reply whose body the test writes piece by piece. */
export function createStreamReply() {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start(streamController) {
      controller = streamController;
    },
  });
  return {
    ok: true,
    body,
    sendBytes: (bytes: Uint8Array) => controller.enqueue(bytes),
    sendEvent: (name: string, data: unknown) =>
      controller.enqueue(Uint8Array.from(Buffer.from(formatEvent(name, data)))),
    close: () => controller.close(),
  };
}

export function formatEvent(name: string, data: unknown): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

export function createTextReply(status: number, text: string) {
  const reply = createStreamReply();
  reply.sendBytes(Uint8Array.from(Buffer.from(text)));
  reply.close();
  return {
    ok: status < 300,
    body: reply.body,
    text: async () => text,
    json: async () => JSON.parse(text),
  };
}

export function createPlanReply(plan: unknown): Reply {
  return createTextReply(200, formatEvent('plan', plan));
}

export function createErrorReply(status: number, code: string): Reply {
  return createTextReply(status, JSON.stringify({ error: { code, message: 'technical text' } }));
}

export function createConfigReply(freePlans: number): Reply {
  return createTextReply(200, JSON.stringify({ freePlans }));
}

function createServerState() {
  return {
    generations: [] as { request: GenerateRequest; signal: AbortSignal }[],
    handleGenerate: (_request: GenerateRequest): Reply | Promise<Reply> =>
      createPlanReply(buildContent()),
    handleConfig: (): Reply | Promise<Reply> => createConfigReply(3),
  };
}

export const server = createServerState();

export function resetServer() {
  Object.assign(server, createServerState());
  globalThis.fetch = jest.fn(async (url, options) => {
    if (url === `${API_URL}/config`) return server.handleConfig();
    if (url !== `${API_URL}/generate`) throw new Error(`unexpected request to ${url}`);
    const request = JSON.parse(options.body);
    server.generations.push({ request, signal: options.signal });
    return server.handleGenerate(request);
  });
}
