import { screen, userEvent, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Share } from 'react-native';

import {
  advanceTime,
  choosePlanMenuItem,
  getProgressText,
  getTab,
  launchWithPlan,
  pressButton,
  replaceText,
  toggleStep,
} from '../../../test/support/app';
import { buildPlan, buildSteps } from '../../../test/support/builders';
import { DISK_FULL_MESSAGE, failDeletes, failWrites } from '../../../test/support/fakes/faults';
import { getStoredPlan } from '../../../test/support/storedData';
import * as stepBadgeModule from '../../components/StepBadge';

describe('selection', () => {
  beforeEach(() => launchWithPlan(buildPlan()));

  test('tapping the selected step again returns to the overview', async () => {
    await pressButton(/^Step 2/);
    await pressButton(/^Step 2/);
    expect(screen.queryByRole('img', { name: /^Area/ })).not.toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Marker/ })).toHaveLength(2);
  });

  test('tapping a marker selects its step', async () => {
    await pressButton('Marker 2');
    expect(screen.getByRole('button', { name: /^Step 2/ })).toBeExpanded();
  });

  test('a detail is cut to two lines until its step is selected', async () => {
    expect(screen.getByText('Wipe the ring too.').props.numberOfLines).toBe(2);
    await pressButton(/^Step 2/);
    expect(screen.getByText('Wipe the ring too.').props.numberOfLines).toBeUndefined();
  });

  test('only a step with a region has the locate icon', () => {
    const rows = screen.getAllByRole('button', { name: /^Step/ });
    expect(rows.map((row) => within(row).queryByTestId('locate-badge') !== null)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('ticking', () => {
  test('every tick saves immediately', async () => {
    await launchWithPlan(buildPlan());
    await toggleStep('Rinse the mug');
    expect(getStoredPlan().steps[1].done).toBe(true);
  });

  test('a tick gives haptic feedback', async () => {
    await launchWithPlan(buildPlan());
    await toggleStep('Rinse the mug');
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('the newest cheer replaces the previous one', async () => {
    await launchWithPlan(buildPlan());
    await toggleStep('Bin the paper');
    await toggleStep('Rinse the mug');
    expect(screen.getByText(/^Cheer for/)).toHaveTextContent('Cheer for Rinse the mug');
  });

  test('a cheer disappears by itself', async () => {
    await launchWithPlan(buildPlan());
    await toggleStep('Bin the paper');
    await advanceTime(4000);
    expect(screen.queryByText(/^Cheer for/)).not.toBeOnTheScreen();
  });

  test('a cheer does not cover the menu', async () => {
    await launchWithPlan(buildPlan());
    await toggleStep('Bin the paper');
    await pressButton('Plan options');
    expect(screen.queryByText(/^Cheer for/)).not.toBeOnTheScreen();
  });

  test('a tick that cannot be stored is reverted and reported', async () => {
    await launchWithPlan(buildPlan({ doneCount: 2 }));
    failWrites(/./, DISK_FULL_MESSAGE);
    await toggleStep('Open the window');
    expect(screen.getByRole('checkbox', { name: 'Open the window' })).not.toBeChecked();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('a tick re-renders the row of no other step', async () => {
    const renderBadge = jest.spyOn(stepBadgeModule, 'StepBadge');
    await launchWithPlan(buildPlan({ steps: buildSteps(30) }));
    renderBadge.mockClear();
    await toggleStep('Put away item 7');
    expect(new Set(renderBadge.mock.calls.map(([props]) => props.stepNumber))).toEqual(
      new Set([7]),
    );
  });
});

describe('completion', () => {
  test('opening a completed plan plays no confetti', async () => {
    await launchWithPlan(buildPlan({ doneCount: 3 }));
    expect(screen.getByText('All done!')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('the Quiet voice gets the check animation instead of confetti', async () => {
    await launchWithPlan(buildPlan({ doneCount: 2 }), { voice: 'quiet' });
    await toggleStep('Open the window');
    expect(screen.getByTestId('completion-check')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('New photo opens Capture', async () => {
    await launchWithPlan(buildPlan({ doneCount: 3 }));
    await pressButton('New photo');
    expect(getTab('Capture')).toBeSelected();
  });
});

describe('menu', () => {
  beforeEach(() => launchWithPlan(buildPlan({ doneCount: 2 })));

  async function typeTitle(title: string) {
    await choosePlanMenuItem('Rename');
    await replaceText('Title', title);
  }

  test('Rename stores the trimmed title', async () => {
    await typeTitle('  Study desk ');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Study desk' })).toBeOnTheScreen();
    expect(getStoredPlan().title).toBe('Study desk');
  });

  test('Rename refuses a blank title', async () => {
    await typeTitle('   ');
    await pressButton('Save');
    expect(screen.getByText('Give the plan a title.')).toBeOnTheScreen();
    expect(getStoredPlan().title).toBe('Clear your desk');
  });

  test('a failed Rename keeps the typed title', async () => {
    await typeTitle('Study desk');
    failWrites();
    await pressButton('Save');
    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Study desk');
  });

  test('a tap outside the dialog asks before it drops a typed title', async () => {
    await typeTitle('Study desk');
    await userEvent.press(screen.getByTestId('backdrop'));
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Study desk');
  });

  test.each([
    ['Reset', '0 of 3'],
    ['Cancel', '2 of 3'],
  ])('answering Reset progress with %s leaves %s', async (answer, expected) => {
    await choosePlanMenuItem('Reset progress');
    await pressButton(answer);
    expect(getProgressText()).toBe(expected);
  });

  test('a failed Delete stays on the plan', async () => {
    await choosePlanMenuItem('Delete');
    failDeletes();
    await pressButton('Delete');
    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(getProgressText()).toBe('2 of 3');
  });

  test('Share hands the checklist to the share sheet', async () => {
    await choosePlanMenuItem('Share');
    expect(jest.mocked(Share.share).mock.lastCall[0].message).toContain('☑ Rinse the mug');
  });

  test('a share sheet that does not open is reported', async () => {
    jest.mocked(Share.share).mockRejectedValue(new Error('no activity found'));
    await choosePlanMenuItem('Share');
    expect(screen.getByText('That didn’t open. Please try again.')).toBeOnTheScreen();
  });
});
