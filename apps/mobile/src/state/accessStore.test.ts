import { subHours } from 'date-fns/subHours';

import { createFakeBilling, SLOW_BILLING_DELAY_MS } from '../../dev/fakeBilling';
import { storedValues } from '../../test/support/fakes/asyncStorage';
import { failWrites } from '../../test/support/fakes/faults';
import {
  createConfigReply,
  createErrorReply,
  createTextReply,
  server,
} from '../../test/support/fakes/server';
import { loadStores } from '../../test/support/services';
import { getStoredValue, seedProEntitlement } from '../../test/support/storedData';

async function loadAccess(mode = 'succeed') {
  const billing = createFakeBilling();
  billing.setMode(mode);
  const { accessStore } = await loadStores(billing);
  return { billing, getAccess: accessStore.getState };
}

describe('free plans', () => {
  test('the remote value is stored for the next launch', async () => {
    server.handleConfig = () => createConfigReply(5);
    await (await loadAccess()).getAccess().refreshFreePlans();
    expect((await loadAccess()).getAccess().freePlans).toBe(5);
  });

  test('a failed request keeps the stored value', async () => {
    storedValues.set('freePlans', '5');
    server.handleConfig = () => createErrorReply(503, 'unavailable');
    const { getAccess } = await loadAccess();
    await getAccess().refreshFreePlans();
    expect(getAccess().freePlans).toBe(5);
  });

  test('an invalid reply without a stored value gives 3', async () => {
    server.handleConfig = () => createTextReply(200, '{"freePlans":"many"}');
    const { getAccess } = await loadAccess();
    await getAccess().refreshFreePlans();
    expect(getAccess().freePlans).toBe(3);
  });
});

describe('entitlement', () => {
  test.each([
    [7 * 24, true],
    [7 * 24 + 1, false],
  ])(
    'with the store unreachable, a cache that is %i hours old gives isPro %s',
    async (ageHours, expected) => {
      seedProEntitlement(subHours(new Date(), ageHours));
      const { getAccess } = await loadAccess('unreachable');
      await getAccess().refreshEntitlement();
      expect(getAccess().isPro).toBe(expected);
    },
  );

  test('the cache also expires while the app keeps running', async () => {
    seedProEntitlement(subHours(new Date(), 7 * 24));
    const { getAccess } = await loadAccess('unreachable');
    jest.advanceTimersByTime(1);
    await getAccess().refreshEntitlement();
    expect(getAccess().isPro).toBe(false);
  });

  test('a failed check does not advance checkedAt', async () => {
    const checkedAt = subHours(new Date(), 48);
    seedProEntitlement(checkedAt);
    await (await loadAccess('unreachable')).getAccess().refreshEntitlement();
    expect(getStoredValue('entitlement').checkedAt).toBe(checkedAt.toISOString());
  });

  test('a successful check replaces the cache', async () => {
    seedProEntitlement(subHours(new Date(), 1));
    await (await loadAccess()).getAccess().refreshEntitlement();
    expect(getStoredValue('entitlement')).toMatchObject({
      isPro: false,
      checkedAt: new Date().toISOString(),
    });
  });

  test('the reply of a slow store applies after the check has stopped waiting', async () => {
    seedProEntitlement(new Date());
    const { getAccess } = await loadAccess('slow');

    await Promise.all([getAccess().refreshEntitlement(), jest.advanceTimersByTimeAsync(2000)]);
    expect(getAccess().isPro).toBe(true);

    await jest.advanceTimersByTimeAsync(SLOW_BILLING_DELAY_MS);
    expect(getAccess().isPro).toBe(false);
  });

  test('a check that started before a purchase does not undo it', async () => {
    const { billing, getAccess } = await loadAccess();
    const freeEntitlement = await billing.getEntitlement();
    billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(() => resolve(freeEntitlement), 1000));

    void getAccess().refreshEntitlement();
    await getAccess().purchasePackage('pro.yearly');
    await jest.advanceTimersByTimeAsync(1000);

    expect(getAccess().isPro).toBe(true);
  });

  test('of two overlapping checks, the later one decides', async () => {
    const { billing, getAccess } = await loadAccess();
    const replies = [await billing.getEntitlement(), await billing.purchase('pro.yearly')];
    billing.getEntitlement = async () => replies.shift();

    await Promise.all([getAccess().refreshEntitlement(), getAccess().refreshEntitlement()]);

    expect(getAccess().isPro).toBe(true);
  });

  test('a purchase that the store has not confirmed is pending', async () => {
    const { billing, getAccess } = await loadAccess();
    billing.purchase = billing.getEntitlement;
    await expect(getAccess().purchasePackage('pro.yearly')).resolves.toBe('pending');
  });

  test('no second purchase starts while one is running', async () => {
    const { billing, getAccess } = await loadAccess();
    const purchase = jest.spyOn(billing, 'purchase');
    await Promise.all([
      getAccess().purchasePackage('pro.yearly'),
      getAccess().purchasePackage('pro.monthly'),
    ]);
    expect(purchase.mock.calls).toEqual([['pro.yearly']]);
  });

  test('a purchase can follow a cancelled one', async () => {
    const { billing, getAccess } = await loadAccess('cancel');
    await getAccess().purchasePackage('pro.yearly');
    billing.setMode('succeed');
    await expect(getAccess().purchasePackage('pro.yearly')).resolves.toBe('activated');
  });

  test('a purchase counts even when its cache cannot be written', async () => {
    const { getAccess } = await loadAccess();
    failWrites();
    await expect(getAccess().purchasePackage('pro.yearly')).resolves.toBe('activated');
    expect(getAccess().isPro).toBe(true);
  });
});
