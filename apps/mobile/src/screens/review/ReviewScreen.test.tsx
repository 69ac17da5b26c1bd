import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';

import {
  advanceTime,
  dismissScreen,
  doubleTapAcrossButtons,
  doubleTapButton,
  launchApp,
  makePlan,
  pressButton,
  pressControl,
  returnToForeground,
  setConnected,
} from '../../../test/support/app';
import { buildContent } from '../../../test/support/builders';
import { clearFaults, DISK_FULL_MESSAGE, failWrites } from '../../../test/support/fakes/faults';
import {
  createErrorReply,
  createPlanReply,
  createStreamReply,
  createTextReply,
  server,
} from '../../../test/support/fakes/server';
import {
  getPlansCreated,
  getStoredPhotoUris,
  getStoredPlan,
  getStoredRecords,
} from '../../../test/support/storedData';

beforeEach(() => launchApp());

async function startStreamedGeneration() {
  const reply = createStreamReply();
  server.handleGenerate = () => reply;
  await makePlan();
  return reply;
}

describe('before generation', () => {
  test('says that the photo goes to an AI model before anything is sent', async () => {
    await pressButton('Take photo');
    expect(screen.getByText(/Your photo goes to an AI model/)).toBeOnTheScreen();
    expect(server.generations).toEqual([]);
  });

  test('sends the stored photo and the four choices, and nothing else', async () => {
    await makePlan();
    const image = await new File(Paths.document, getStoredPlan().photoUri).base64();
    expect(server.generations[0].request).toEqual({
      image,
      topicHint: 'auto',
      stepSize: 'tiny',
      voice: 'warm',
      language: 'en',
    });
  });

  test('Rotate turns the photo that is saved', async () => {
    await pressButton('Take photo');
    await pressButton('Rotate photo');
    await pressButton('Make plan');
    expect(getStoredPlan()).toMatchObject({ photoWidth: 1600, photoHeight: 1200 });
  });

  test('the topic can still be changed', async () => {
    await pressButton('Take photo');
    await pressControl('radio', 'Homework');
    await pressButton('Make plan');
    expect(server.generations[0].request.topicHint).toBe('homework');
  });

  test('a double tap on Make plan generates once', async () => {
    await pressButton('Take photo');
    await doubleTapButton('Make plan');
    expect(server.generations).toHaveLength(1);
  });
});

describe('during generation', () => {
  test('shows the title and each step as they arrive', async () => {
    const { steps, ...header } = buildContent();
    const reply = await startStreamedGeneration();

    reply.sendEvent('plan_header', header);
    reply.sendEvent('step', steps[0]);
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Clear your desk' })).toBeOnTheScreen();
    expect(screen.getByText('Bin the paper')).toBeOnTheScreen();
    expect(screen.getByText('Writing step 2…')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    expect(useKeepAwake).not.toHaveBeenCalled();
    await startStreamedGeneration();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('Cancel aborts the request and returns to the photo', async () => {
    await startStreamedGeneration();
    await pressButton('Cancel');
    expect(server.generations[0].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });

  test('the second tap of a double tap on Make plan does not cancel', async () => {
    server.handleGenerate = createStreamReply;
    await pressButton('Take photo');
    await doubleTapAcrossButtons('Make plan', 'Cancel');
    expect(server.generations[0].signal.aborted).toBe(false);
  });

  test('the second tap of a double tap on Cancel does not delete the draft', async () => {
    await startStreamedGeneration();
    await doubleTapAcrossButtons('Cancel', 'Retake');
    expect(getStoredRecords()).toMatchObject([{ kind: 'draft' }]);
  });

  test('the late reply to a cancelled request is ignored', async () => {
    const reply = await startStreamedGeneration();
    await pressButton('Cancel');

    reply.sendEvent('step', buildContent().steps[0]);
    reply.sendEvent('plan', buildContent());
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
    expect(getStoredRecords()).toMatchObject([{ kind: 'draft' }]);
  });

  test('leaving Review aborts the request', async () => {
    await startStreamedGeneration();
    await dismissScreen('Cancel');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(server.generations[0].signal.aborted).toBe(true);
  });
});

describe('after a failure', () => {
  test.each([
    ['Something went wrong on our side', () => createErrorReply(502, 'model_error')],
    [
      'That’s a lot of plans for one hour. Try again later.',
      () => createErrorReply(429, 'rate_limited'),
    ],
    ['Pinstep is very busy. Try again later.', () => createErrorReply(503, 'unavailable')],
    [
      'The plan didn’t arrive in one piece',
      () => createTextReply(200, '<html>Sign in to Wi-Fi</html>'),
    ],
    ['The plan came back empty', () => createPlanReply(buildContent({ steps: [] }))],
    [
      'Couldn’t find anything to plan — try a clearer photo',
      () => createPlanReply(buildContent({ topic: 'other', steps: [] })),
    ],
    ['Couldn’t reach Pinstep', () => Promise.reject(new TypeError('Network request failed'))],
  ])('shows "%s" with Retry, keeps the photo and uses no quota', async (message, createReply) => {
    server.handleGenerate = createReply;
    await makePlan();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('img', { name: 'Your photo' })).toBeOnTheScreen();
    expect(getPlansCreated()).toBe(0);
  });

  test('a generation that passes 45 s fails', async () => {
    await startStreamedGeneration();
    await advanceTime(45_000);
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
  });

  test('Retry generates again and replaces the draft with the plan', async () => {
    server.handleGenerate = () => createErrorReply(502, 'model_error');
    await makePlan();
    server.handleGenerate = () => createPlanReply(buildContent());
    await pressButton('Retry');
    expect(getStoredRecords()).toMatchObject([{ kind: 'plan' }]);
  });
});

describe('connectivity', () => {
  test('Make plan recovers by itself when the connection returns', async () => {
    setConnected(false);
    await pressButton('Take photo');
    setConnected(true);
    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });

  test('an unknown connection state counts as online', async () => {
    setConnected(null);
    await pressButton('Take photo');
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });

  test('is read again on return to the foreground', async () => {
    await returnToForeground();
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('with a full disk', () => {
  test.each([
    ['photo', /photos/],
    ['draft record', /^plan:/],
  ])('a failed write of the %s says "Not enough space" and saves nothing', async (_, target) => {
    failWrites(target, DISK_FULL_MESSAGE);
    await makePlan();

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(getStoredRecords()).toEqual([]);
    expect(getStoredPhotoUris()).toEqual([]);
  });

  test('a photo that could not be encoded is kept for Retry', async () => {
    failWrites(/ImageManipulator/, DISK_FULL_MESSAGE);
    await pressButton('Take photo');
    clearFaults();
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });

  test('a double tap on the Retry of a failed encoding does not send the photo', async () => {
    failWrites(/ImageManipulator/, DISK_FULL_MESSAGE);
    await pressButton('Take photo');
    clearFaults();
    await doubleTapAcrossButtons('Retry', 'Make plan');
    expect(server.generations).toEqual([]);
  });

  test('a failed rotation keeps the photo as it was', async () => {
    await pressButton('Take photo');
    failWrites(/ImageManipulator/, DISK_FULL_MESSAGE);
    await pressButton('Rotate photo');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    await pressButton('Make plan');
    expect(getStoredPlan()).toMatchObject({ photoWidth: 1200, photoHeight: 1600 });
  });

  test('Retry saves the received plan without generating again, even offline', async () => {
    const reply = await startStreamedGeneration();
    failWrites(/./, DISK_FULL_MESSAGE);
    reply.sendEvent('plan', buildContent());
    await advanceTime();
    expect(getPlansCreated()).toBe(0);

    clearFaults();
    setConnected(false);
    await advanceTime(1000);
    await pressButton('Retry');

    expect(server.generations).toHaveLength(1);
    expect(getStoredPlan().title).toBe('Clear your desk');
    expect(getPlansCreated()).toBe(1);
  });
});
