import { array, assert, asyncProperty, nat } from 'fast-check';

import { buildContent, buildStep, buildSteps } from '../../test/support/builders';
import {
  API_URL,
  createErrorReply,
  createPlanReply,
  createStreamReply,
  createTextReply,
  formatEvent,
  server,
} from '../../test/support/fakes/server';
import { createApiClient } from './apiClient';

const REQUEST = {
  image: 'aW1hZ2U=',
  topicHint: 'auto',
  stepSize: 'tiny',
  voice: 'warm',
  language: 'en',
} as const;

function generateWithReply(
  reply,
  { signal = new AbortController().signal, onPreview = jest.fn() } = {},
) {
  server.handleGenerate = () => reply;
  return createApiClient(API_URL).generatePlan(REQUEST, { signal, onPreview });
}

test('accepts an API address with a trailing slash', async () => {
  await expect(createApiClient(`${API_URL}/`).fetchFreePlans()).resolves.toBe(3);
});

test('reports the title and each step before the plan', async () => {
  const { steps, ...header } = buildContent();
  const events =
    formatEvent('plan_header', header) +
    formatEvent('step', steps[0]) +
    formatEvent('plan', buildContent());
  const onPreview = jest.fn();

  await generateWithReply(createTextReply(200, events), { onPreview });

  expect(onPreview.mock.calls.flat()).toEqual([
    { title: header.title, steps: [] },
    { title: header.title, steps: [steps[0]] },
  ]);
});

test('ignores comments, unknown events and an invalid preview', async () => {
  const events = `: keep-alive\n\n${formatEvent('usage', 1)}${formatEvent('step', 1)}${formatEvent('plan', buildContent())}`;
  await expect(generateWithReply(createTextReply(200, events))).resolves.toEqual(buildContent());
});

test('returns the same plan wherever the stream is split', async () => {
  const expected = buildContent({ title: '机を片づける 🌱 стіл' });
  const bytes = Uint8Array.from(Buffer.from(formatEvent('plan', expected)));
  await assert(
    asyncProperty(array(nat(100), { size: 'medium' }), async (offsets) => {
      const reply = createStreamReply();
      const starts = [0, ...offsets.sort((first, second) => first - second)];
      starts.forEach((start, index) => reply.sendBytes(bytes.slice(start, starts[index + 1])));
      await expect(generateWithReply(reply)).resolves.toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('cuts a plan of more than 30 steps to the first 30', async () => {
  const plan = await generateWithReply(createPlanReply(buildContent({ steps: buildSteps(34) })));
  expect(plan.steps).toEqual(buildSteps(30));
});

test('shortens a title of more than 80 characters', async () => {
  const plan = await generateWithReply(createPlanReply(buildContent({ title: 'a'.repeat(200) })));
  expect(plan.title).toBe(`${'a'.repeat(79)}…`);
});

test.each([{ x: 0.5, y: 0.5, w: 0.01, h: 0.2 }, { x: 0.5 }, 'top left', undefined])(
  'the invalid region %j becomes null',
  async (region) => {
    const plan = await generateWithReply(
      createPlanReply(buildContent({ steps: [buildStep('Dust', { region })] })),
    );
    expect(plan.steps[0].region).toBeNull();
  },
);

test.each([
  [
    'no steps with topic "other"',
    'unrecognisable',
    () => createPlanReply(buildContent({ topic: 'other', steps: [] })),
  ],
  ['no steps with another topic', 'noSteps', () => createPlanReply(buildContent({ steps: [] }))],
  [
    'a plan that breaks the schema',
    'malformed',
    () => createPlanReply({ ...buildContent(), steps: [{ text: 7 }] }),
  ],
  [
    'a plan that is not JSON',
    'malformed',
    () => createTextReply(200, 'event: plan\ndata: {"topic"\n\n'),
  ],
  [
    'a stream that ends without a plan',
    'malformed',
    () => createTextReply(200, formatEvent('step', buildStep('Dust'))),
  ],
  [
    'a Wi-Fi login page with status 200',
    'malformed',
    () => createTextReply(200, '<html>\n\nSign in</html>'),
  ],
  [
    'an error event',
    'timeout',
    () =>
      createTextReply(200, formatEvent('error', { error: { code: 'model_timeout', message: '' } })),
  ],
  ['the error page of a proxy', 'server', () => createTextReply(502, '<html>Bad gateway</html>')],
  ['invalid_image', 'rejectedPhoto', () => createErrorReply(400, 'invalid_image')],
  ['an unknown error code', 'server', () => createErrorReply(418, 'added_later')],
  ['a connection error', 'network', () => Promise.reject(new TypeError('Network request failed'))],
])('%s fails as "%s"', async (_, failure, createReply) => {
  await expect(generateWithReply(createReply())).rejects.toMatchObject({ failure });
});

test('a body that stalls fails after 45 s and closes the connection', async () => {
  const result = generateWithReply(createStreamReply()).catch((error) => error);

  await jest.advanceTimersByTimeAsync(44_999);
  expect(server.generations[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toMatchObject({ failure: 'timeout' });
  expect(server.generations[0].signal.aborted).toBe(true);
});
