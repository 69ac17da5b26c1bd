import { act, screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { createFakeBilling } from '../../../dev/fakeBilling';
import {
  advanceTime,
  launchApp,
  makePlan,
  openTab,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../test/support/app';
import { buildCookContent, buildDraft, buildPlan } from '../../../test/support/builders';
import { failWrites } from '../../../test/support/fakes/faults';
import { setDeviceLocales } from '../../../test/support/fakes/localization';
import { server } from '../../../test/support/fakes/server';
import {
  getStoredPhotoUris,
  getStoredPlan,
  getStoredRecords,
  getStoredValue,
} from '../../../test/support/storedData';
import { LOCALES } from '../../i18n/locales';

async function openSettings(options = {}) {
  await launchApp(options);
  await openTab('Settings');
}

async function choosePreference(rowName: RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('a changed step size and voice reach the next request', async () => {
  await openSettings();
  await choosePreference(/^Step size/, /^Big moves/);
  await choosePreference(/^Voice/, /^Quiet/);
  await openTab('Capture');
  await makePlan();
  expect(server.generations[0].request).toMatchObject({ stepSize: 'big', voice: 'quiet' });
});

test('a preference that cannot be stored stays as it was', async () => {
  await openSettings();
  failWrites();
  await choosePreference(/^Voice/, /^Quiet/);
  expect(screen.getByRole('radio', { name: /^Warm/ })).toBeChecked();
  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
});

test.each(Object.values(LOCALES))(
  'choosing $nativeName translates the interface at once',
  async ({ nativeName, translation }) => {
    await openSettings();
    await pressButton(/^Language/);
    await userEvent.press(screen.getByLabelText(nativeName));
    await advanceTime();
    expect(screen.getByRole('heading', { name: translation.tabs.Settings })).toBeOnTheScreen();
  },
);

test('the interface follows a change of the device language', async () => {
  await openSettings();
  act(() => setDeviceLocales(['it-IT', 'de-DE']));
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a stored plan keeps its language', async () => {
  await openSettings({ records: [buildPlan(buildCookContent())] });
  await choosePreference(/^Language/, 'Deutsch');
  const german = LOCALES.de.translation;
  await openTab(german.tabs.Library);
  await pressButton('Dinner tonight');
  await pressButton(german.plan.menu);
  await pressButton(german.common.share);
  expect(jest.mocked(Share.share).mock.lastCall[0].message).toContain('Ingredients: Eggs');
  expect(getStoredPlan().language).toBe('en');
});

test('the Pro status is checked on return to the foreground', async () => {
  const billing = createFakeBilling();
  await openSettings({ billing });
  await billing.purchase('pro.yearly');
  await returnToForeground();
  expect(screen.getByText('Pinstep Pro')).toBeOnTheScreen();
});

test('Manage subscription opens the page of the platform', async () => {
  await openSettings();
  await pressButton('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'),
  );
});

test('the privacy note mentions the backup of an iPhone', async () => {
  await openSettings();
  await pressButton('Privacy');
  expect(
    screen.getByText(/On an iPhone, the phone’s own backup includes this data/),
  ).toBeOnTheScreen();
});

describe('Delete all plans', () => {
  beforeEach(async () => {
    await openSettings({
      records: [buildPlan(), buildDraft()],
      settings: { plansCreated: 2, voice: 'coach' },
    });
    await pressButton('Delete all plans');
  });

  test('removes plans and drafts with their files', async () => {
    await pressButton('Delete all');
    expect(getStoredRecords()).toEqual([]);
    expect(getStoredPhotoUris()).toEqual([]);
  });

  test('keeps the settings and plansCreated', async () => {
    await pressButton('Delete all');
    expect(getStoredValue('settings')).toMatchObject({ plansCreated: 2, voice: 'coach' });
  });

  test('deletes nothing on Cancel', async () => {
    await pressButton('Cancel');
    expect(getStoredRecords()).toHaveLength(2);
  });
});
