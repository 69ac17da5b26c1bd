import { screen } from '@testing-library/react-native';

import {
  createFakeBilling,
  type FakeBilling,
  SLOW_BILLING_DELAY_MS,
} from '../../../dev/fakeBilling';
import {
  advanceTime,
  doubleTapButton,
  launchApp,
  makePlan,
  openTab,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../test/support/app';
import { createErrorReply, server } from '../../../test/support/fakes/server';
import { getStoredPlan, getStoredValue } from '../../../test/support/storedData';
import { unavailableBilling } from '../../services/billing';

const PURCHASE_LABEL = 'Start 7-day free trial';

let billing: FakeBilling;

beforeEach(() => {
  billing = createFakeBilling();
});

async function openFromReview(usedBilling = billing) {
  await launchApp({ billing: usedBilling, settings: { plansCreated: 3 } });
  await makePlan();
}

describe('packages', () => {
  test('shows each price and trial length', async () => {
    await openFromReview();
    expect(screen.getByRole('radio', { name: 'Yearly, 7 days free, $29.99 a year' })).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Monthly, 3 days free, $4.99 a month' }),
    ).toBeOnTheScreen();
  });

  test('promises no trial when the store offers none', async () => {
    billing.getPackages = async () => [
      { id: 'pro', period: 'monthly', priceText: '4,99 €', trialDays: 0 },
    ];
    await openFromReview();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/Try it free|days free|trial/)).not.toBeOnTheScreen();
  });

  test('an unreachable store offers Retry', async () => {
    billing.setMode('unreachable');
    await openFromReview();
    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
    billing.setMode('succeed');
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
  });

  test('Retry clears the error of an earlier Restore', async () => {
    billing.setMode('unreachable');
    await openFromReview();
    await pressButton('Restore');
    billing.setMode('succeed');
    await pressButton('Retry');
    expect(screen.queryByText(/Couldn’t reach the store/)).not.toBeOnTheScreen();
  });

  test('a build without store billing says so', async () => {
    await openFromReview(unavailableBilling);
    expect(screen.getByText('Pro isn’t available in this version yet.')).toBeOnTheScreen();
  });

  test('Close works while they load', async () => {
    billing.getPackages = () => new Promise(() => undefined);
    await openFromReview();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Make plan' })).toBeEnabled();
  });
});

describe('purchase', () => {
  test('buys the selected package', async () => {
    await openFromReview();
    await pressControl('radio', /^Monthly/);
    await pressButton('Start 3-day free trial');
    expect(getStoredValue('entitlement')).toMatchObject({ isPro: true, productId: 'pro.monthly' });
  });

  test('a double tap buys once', async () => {
    const purchase = jest.spyOn(billing, 'purchase');
    await openFromReview();
    await doubleTapButton(PURCHASE_LABEL);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancel', /Purchase cancelled/],
    ['refuse', /The store declined/],
    ['unreachable', /Couldn’t reach the store/],
  ])('billing mode "%s" stays on the Paywall and says why', async (mode, message) => {
    await openFromReview();
    billing.setMode(mode);
    await pressButton(PURCHASE_LABEL);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  test('a purchase that finishes after Close gives Pro but sends no photo', async () => {
    await openFromReview();
    billing.setMode('slow');
    await pressButton(PURCHASE_LABEL);
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeBusy();

    await pressButton('Close');
    await advanceTime(SLOW_BILLING_DELAY_MS);

    expect(getStoredValue('entitlement').isPro).toBe(true);
    expect(server.generations).toEqual([]);
  });

  test('Review resumes exactly once', async () => {
    server.handleGenerate = () => createErrorReply(502, 'model_error');
    await openFromReview();
    await pressButton(PURCHASE_LABEL);
    await returnToForeground();
    expect(server.generations).toHaveLength(1);
  });
});

describe('restore', () => {
  test('says when there is nothing to restore', async () => {
    await openFromReview();
    await pressButton('Restore');
    expect(screen.getByText('There’s no subscription to restore.')).toBeOnTheScreen();
  });

  test('resumes Review when it finds a subscription', async () => {
    await billing.purchase('pro.yearly');
    billing.simulateReinstall();
    await openFromReview();
    await pressButton('Restore');
    expect(getStoredPlan().title).toBe('Clear your desk');
  });
});

test('a subscription that began after the launch skips the Paywall', async () => {
  await launchApp({ billing, settings: { plansCreated: 250 } });
  await billing.purchase('pro.yearly');
  await makePlan();
  expect(getStoredPlan().title).toBe('Clear your desk');
});

describe('from Settings', () => {
  beforeEach(async () => {
    await launchApp({ billing });
    await openTab('Settings');
    await pressButton('Get Pro');
  });

  test('does not mention used-up plans while some are left', () => {
    expect(screen.getByText('Go Pro and make as many as you like.')).toBeOnTheScreen();
  });

  test('a purchase returns to Settings', async () => {
    await pressButton(PURCHASE_LABEL);
    expect(screen.getByText('Pinstep Pro')).toBeOnTheScreen();
  });
});
