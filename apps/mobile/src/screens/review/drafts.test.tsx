import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import {
  advanceTime,
  getTab,
  launchApp,
  makePlan,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  setConnected,
} from '../../../test/support/app';
import { buildDraft } from '../../../test/support/builders';
import { DISK_FULL_MESSAGE, failWrites } from '../../../test/support/fakes/faults';
import { createStreamReply, server } from '../../../test/support/fakes/server';
import {
  getPlansCreated,
  getStoredPhotoUris,
  getStoredRecords,
} from '../../../test/support/storedData';

async function launchWithOpenDraft() {
  await launchApp({ records: [buildDraft({ topicHint: 'place' })] });
  await openTab('Library');
  await pressButton(/^Draft/);
}

async function saveForLaterOffline() {
  await launchApp();
  setConnected(false);
  await pressButton('Take photo');
  await pressButton('Save for later');
}

test('offline, Save for later keeps the photo as a draft and uses no quota', async () => {
  await saveForLaterOffline();
  await openTab('Library');
  expect(screen.getByRole('heading', { name: 'Drafts, 1' })).toBeOnTheScreen();
  expect(getPlansCreated()).toBe(0);
});

test('without quota, Save for later keeps the photo as a draft', async () => {
  await launchApp({ settings: { plansCreated: 3 } });
  await pressButton('Take photo');
  await pressButton('Save for later');
  expect(getStoredRecords()).toMatchObject([{ kind: 'draft' }]);
});

test('a draft is not sent when the connection returns', async () => {
  await saveForLaterOffline();
  setConnected(true);
  await advanceTime(60_000);
  expect(server.generations).toEqual([]);
});

test('a failed Save for later stays on the photo', async () => {
  failWrites(/photos/, DISK_FULL_MESSAGE);
  await saveForLaterOffline();
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Your photo' })).toBeOnTheScreen();
});

test('closing the app during generation leaves a draft', async () => {
  server.handleGenerate = createStreamReply;
  await launchApp();
  await makePlan();
  await restartApp();
  await openTab('Library');
  expect(screen.getByRole('heading', { name: 'Drafts, 1' })).toBeOnTheScreen();
});

test('Make plan turns a draft into a plan with the same id and file', async () => {
  await launchWithOpenDraft();
  await pressButton('Make plan');
  expect(getStoredRecords()).toMatchObject([{ kind: 'plan', id: 'draft-1' }]);
  expect(getStoredPhotoUris()).toEqual(['photos/draft-1.jpg']);
});

test('Back keeps a draft with its changed rotation and topic', async () => {
  await launchWithOpenDraft();
  await pressButton('Rotate photo');
  await pressControl('radio', 'Plant');
  await pressButton('Back');
  expect(getStoredRecords()).toMatchObject([
    { kind: 'draft', photoWidth: 1600, topicHint: 'plant' },
  ]);
});

test('Retake deletes the draft with its file and opens Capture', async () => {
  await launchWithOpenDraft();
  await pressButton('Retake');
  expect(getTab('Capture')).toBeSelected();
  expect(getStoredRecords()).toEqual([]);
  expect(getStoredPhotoUris()).toEqual([]);
});

test('a draft whose file is missing says so', async () => {
  await launchWithOpenDraft();
  new File(Paths.document, 'photos/draft-1.jpg').delete();
  await pressButton('Make plan');
  expect(screen.getByText('This photo can’t be opened')).toBeOnTheScreen();
});
