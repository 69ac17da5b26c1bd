import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import {
  advanceTime,
  launchApp,
  launchWithPlan,
  makePlan,
  openTab,
  pressButton,
  toggleStep,
} from './support/app';
import { buildPlan } from './support/builders';
import { createErrorReply, createStreamReply, server } from './support/fakes/server';

function getAnnouncements(): string[] {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest.mocked(announce).mock.calls.map(([message]) => message);
}

test('a tick announces its cheer and the progress', async () => {
  await launchWithPlan(buildPlan());
  await toggleStep('Bin the paper');
  expect(getAnnouncements()).toContain('Cheer for Bin the paper\n1 of 3');
});

test('a failed generation is announced', async () => {
  server.handleGenerate = () => createErrorReply(504, 'model_timeout');
  await launchApp();
  await makePlan();
  expect(getAnnouncements().at(-1)).toMatch(/^That took too long/);
});

test('an open menu hides the screen behind it from a screen reader', async () => {
  await launchWithPlan(buildPlan());
  await pressButton('Plan options');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('the system back gesture closes a menu and stays on the screen', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchWithPlan(buildPlan());
  await pressButton('Plan options');

  if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall[1]());
  else fireEvent(screen.getByText('Rename'), 'accessibilityEscape');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('the long press of a thumbnail is also an accessibility action', async () => {
  await launchApp({ records: [buildPlan()] });
  await openTab('Library');
  const thumbnail = screen.getByRole('button', { name: 'Clear your desk' });

  fireEvent(thumbnail, 'accessibilityAction', {
    nativeEvent: { actionName: thumbnail.props.accessibilityActions[0].name },
  });
  await advanceTime();

  expect(screen.getByText('Delete this plan?')).toBeOnTheScreen();
});

describe('with reduce motion', () => {
  beforeEach(() => jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true));

  test('completion shows the check instead of confetti', async () => {
    await launchWithPlan(buildPlan({ doneCount: 2 }));
    await toggleStep('Open the window');
    expect(screen.getByTestId('completion-check')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('generation shows its status without the sweeping line', async () => {
    server.handleGenerate = createStreamReply;
    await launchApp();
    await makePlan();
    expect(screen.getByText('Looking at your photo…')).toBeOnTheScreen();
    expect(screen.queryByTestId('sweep-line')).not.toBeOnTheScreen();
  });
});
