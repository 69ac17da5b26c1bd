import { launchApp, makePlan, pressButton } from '../support/app';
import { createErrorReply, createStreamReply, server } from '../support/fakes/server';
import { getStoredPhotoUris, getStoredRecords, getTemporaryFiles } from '../support/storedData';

const ABANDONED_FLOWS = [
  async function retakePhoto() {
    await pressButton('Take photo');
    await pressButton('Retake');
  },
  async function cancelThenRetake() {
    server.handleGenerate = createStreamReply;
    await makePlan();
    await pressButton('Cancel');
    await pressButton('Retake');
  },
  async function failThenRotateAndLeave() {
    server.handleGenerate = () => createErrorReply(502, 'model_error');
    await makePlan();
    await pressButton('Rotate photo');
    await pressButton('Back');
  },
  async function rotateThenLeave() {
    await pressButton('Take photo');
    await pressButton('Rotate photo');
    await pressButton('Back');
  },
];

test('a hundred retakes, cancellations and failures leave only the files of drafts', async () => {
  await launchApp();

  for (let index = 0; index < 100; index++) await ABANDONED_FLOWS[index % ABANDONED_FLOWS.length]();

  const drafts = getStoredRecords();
  expect(drafts).toHaveLength(25);
  expect(getStoredPhotoUris()).toEqual(drafts.map((draft) => draft.photoUri).sort());
  expect(getTemporaryFiles()).toEqual([]);
}, 600_000);
