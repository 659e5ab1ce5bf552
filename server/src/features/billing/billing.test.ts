import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DAY, toIso} from '@group-fitness/domain/time';
import {expect, onTestFinished, test} from 'vitest';
import {APP_ID, appleChain, startPlay} from '../../../test/stores';
import {startWorld} from '../../../test/world';
import {readStoreSettings} from './settings';

const PRO = 'group_fitness_pro_monthly';
const ELITE = 'group_fitness_elite_monthly';

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'stores-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  return folder;
}

async function start(env) {
  const world = await startWorld({env, stores: {}});
  onTestFinished(() => world.close());
  return {world, ana: await world.signUp(), ben: await world.signUp()};
}

const send = (person, store, receipt) =>
  person.outcome('POST', '/me/receipts', {store, receipt});

/** The plan in force, the highest ever held, and the latest subscription's status. */
async function standing(person) {
  const {plan, highestPlan} = await person.get('/me');
  const {subscriptions} = await person.get('/me/billing');
  return [plan, highestPlan, subscriptions[0]?.status].join(' ').trim();
}

test('by default no receipt changes a plan', async () => {
  const {world, ana} = await start({});
  for (const store of ['test', 'appStore', 'googlePlay'])
    expect(await send(ana, store, `${ELITE}:${ana.id}:${world.now()}`)).toBe(
      '422 store_not_set_up',
    );
  expect(await standing(ana)).toBe('free free');
});

test('half a setting, or an environment without signatures, stops the server', () => {
  expect(() => readStoreSettings({GOOGLE_PLAY_PACKAGE: APP_ID})).toThrow(
    'GOOGLE_PLAY_KEY_FILE must be',
  );
  expect(() => readStoreSettings({APP_STORE_ENVIRONMENT: 'Xcode'})).toThrow(
    'must be Production or Sandbox',
  );
});

test('an App Store subscription is verified, and followed through grace, renewal and refund', async () => {
  const apple = appleChain();
  const {world, ana, ben} = await start(
    await apple.settings(await scratchFolder()),
  );
  const app = {bundleId: APP_ID, environment: 'Production'};
  const period = () => ({
    ...app,
    originalTransactionId: '1',
    productId: PRO,
    appAccountToken: ana.id.toUpperCase(),
    purchaseDate: world.now(),
    expiresDate: world.now() + 30 * DAY,
  });
  const signed = (payload, by = apple) =>
    by.sign({...payload, signedDate: world.now()});
  const notification = (transaction, renewal = {}, by = apple) => ({
    signedPayload: signed(
      {
        data: {
          ...app,
          appAppleId: 123,
          signedTransactionInfo: signed(transaction),
          signedRenewalInfo: signed({...app, ...renewal}),
        },
      },
      by,
    ),
  });
  const notify = body =>
    world.anyone.outcome('POST', '/app-store/notifications', body);

  const first = period();
  const stranger = appleChain();
  for (const receipt of [
    'nonsense',
    signed(first, stranger),
    signed({...first, bundleId: 'other.app'}),
    signed({...first, environment: 'Sandbox'}),
    signed({...first, productId: 'other'}),
  ])
    expect(await send(ana, 'appStore', receipt)).toBe('422 receipt_invalid');
  expect(await notify(notification(first, {}, stranger))).toBe(
    '422 receipt_invalid',
  );
  expect(await send(ben, 'appStore', signed(first))).toBe('409 receipt_taken');
  expect(await standing(ana)).toBe('free free');

  expect(await send(ana, 'appStore', signed(first))).toBe('200');
  expect(await standing(ana)).toBe('pro pro active');

  world.advance(31 * DAY);
  expect(await standing(ana)).toBe('free pro expired');
  const grace = notification(first, {
    gracePeriodExpiresDate: world.now() + 5 * DAY,
  });
  expect(await notify(grace)).toBe('204');
  world.advance(DAY);
  await send(ana, 'appStore', signed(first));
  expect(await standing(ana)).toBe('pro pro grace');

  const second = {...period(), productId: ELITE};
  const beforeRefund = signed(second);
  await notify(notification(second));
  await notify(grace);
  expect(await standing(ana)).toBe('elite elite active');

  world.advance(DAY);
  await notify(notification({...second, revocationDate: world.now()}));
  await send(ana, 'appStore', beforeRefund);
  expect(await standing(ana)).toBe('free elite expired');
});

test('a Google Play subscription is verified, acknowledged and rechecked', async () => {
  const play = await startPlay(await scratchFolder());
  onTestFinished(play.close);
  const {world, ana, ben} = await start({
    ...play.settings,
    LOG_LEVEL: 'silent',
  });
  const set = (token, state, days, {productId = ELITE, ...rest} = {}) =>
    (play.purchases[token] = {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: {obfuscatedExternalAccountId: ana.id},
      lineItems: [{productId, expiryTime: toIso(world.now() + days * DAY)}],
      ...rest,
    });

  set('one', 'PENDING', 30);
  for (const token of ['one', 'unknown'])
    expect(await send(ana, 'googlePlay', token)).toBe('422 receipt_invalid');
  const bought = set('one', 'ACTIVE', 30);
  expect(await send(ben, 'googlePlay', 'one')).toBe('409 receipt_taken');
  play.down = true;
  expect(await send(ana, 'googlePlay', 'one')).toBe('503 unavailable');
  play.down = false;
  expect(bought.acknowledgementState).toMatch(/PENDING$/);
  expect(await send(ana, 'googlePlay', 'one')).toBe('200');
  expect(bought.acknowledgementState).toMatch(/ACKNOWLEDGED$/);

  for (const [state, expected] of [
    ['IN_GRACE_PERIOD', 'elite elite grace'],
    ['ON_HOLD', 'free elite expired'],
    ['ACTIVE', 'elite elite active'],
    ['CANCELED', 'elite elite active'],
  ]) {
    world.advance(DAY);
    set('one', state, 3);
    await world.runJobs();
    expect(await standing(ana)).toBe(expected);
  }

  set('two', 'ACTIVE', 30, {productId: PRO, linkedPurchaseToken: 'one'});
  await send(ana, 'googlePlay', 'two');
  await send(ana, 'googlePlay', 'one');
  expect(await standing(ana)).toBe('pro elite active');

  world.advance(DAY);
  set('two', 'EXPIRED', 29, {productId: PRO});
  await world.runJobs();
  expect(await standing(ana)).toBe('free elite expired');
});
