import {MINUTE} from '@group-fitness/domain/time';
import {expect} from 'vitest';
import {client} from '../../../test/client';
import {test} from '../../../test/worldTest';

const REDEEM = '/auth/magic-link/redeem';
const CHANGE = '/me/email-change';
const CONFIRM = '/me/email-confirmation/redeem';
const NEW = 'new@example.com';

async function lastToken(world, email) {
  world.advance(1);
  return (await world.mailTo(email)).at(-1).token;
}

async function askForLink(world, email, resetPassword = true) {
  await world.anyone.post('/auth/magic-link', {email, resetPassword});
  return lastToken(world, email);
}

async function byLink(world, email, more = {}) {
  const reply = await world.anyone.post(REDEEM, {
    token: await askForLink(world, email),
    ...more,
  });
  return {...client(world.url, reply.token), ...reply};
}

async function confirmedPerson(world) {
  const person = await world.signUp();
  await world.confirmEmail(person);
  return person;
}

const signIn = (world, email, password) =>
  world.anyone.outcome('POST', '/auth/sign-in', {email, password});

test('a reset ends the older links and lifts a lockout', async ({world}) => {
  const {email, password} = await confirmedPerson(world);
  for (let guess = 0; guess < 10; guess++) await signIn(world, email, 'wrong');
  expect(await signIn(world, email, password)).toBe('429 too_many_requests');
  const older = [
    await askForLink(world, email),
    await askForLink(world, email, false),
  ];

  const reset = await byLink(world, email);
  expect(reset.passwordErased).toBe(false);
  await reset.put('/me/password', {password: 'battery staple'});

  for (const token of older)
    expect(await world.anyone.outcome('POST', REDEEM, {token})).toBe(
      '410 link_expired',
    );
  expect(await signIn(world, email, 'battery staple')).toBe('200');
});

test('an address changes only with the password and the new address’s link', async ({
  world,
}) => {
  const ana = await confirmedPerson(world);
  const other = await world.signUp();
  const ask = (email, currentPassword) =>
    ana.outcome('POST', CHANGE, {email, currentPassword});
  expect(await ask(NEW)).toBe('400 invalid_input');
  expect(await ask(NEW, 'wrong')).toBe('403 wrong_password');
  expect(await ask(other.email, ana.password)).toBe('409 email_taken');
  expect(await ask(' New@Example.com', ana.password)).toBe('204');
  const token = await lastToken(world, NEW);
  const oldLink = await askForLink(world, ana.email);
  expect(await other.outcome('POST', CONFIRM, {token})).toBe(
    '403 wrong_account',
  );
  expect((await ana.get('/me')).email).toBe(ana.email);

  await ana.post(CONFIRM, {token});

  expect(await ana.get('/me')).toMatchObject({
    email: NEW,
    emailConfirmed: true,
  });
  expect(await signIn(world, NEW, ana.password)).toBe('200');
  expect(await signIn(world, ana.email, ana.password)).toBe(
    '401 wrong_credentials',
  );
  expect(await world.anyone.outcome('POST', REDEEM, {token: oldLink})).toBe(
    '410 link_expired',
  );
  expect((await world.mailTo(ana.email)).map(({subject}) => subject)).toContain(
    'Your Group Fitness email was changed',
  );
});

test('without a password it takes a fresh link', async ({world}) => {
  const ana = await byLink(world, 'ana@example.com', {newcomer: {name: 'Ana'}});
  expect(await ana.outcome('POST', CHANGE, {email: NEW})).toBe('204');
  world.advance(15 * MINUTE);
  expect(await ana.outcome('POST', CHANGE, {email: NEW})).toBe(
    '403 fresh_link_needed',
  );
});

test.for([
  [
    'a new password',
    (world, ana) =>
      ana.put('/me/password', {
        password: 'battery staple',
        currentPassword: ana.password,
      }),
    '410 link_expired',
  ],
  [
    'a later request',
    (world, ana) =>
      ana.post(CHANGE, {
        email: 'later@example.com',
        currentPassword: ana.password,
      }),
    '410 link_expired',
  ],
  ['a week', world => world.setTime('2027-03-16T12:01'), '410 link_expired'],
  [
    'a sign-up with that address',
    world => world.signUp('Ben', {email: NEW}),
    '409 email_taken',
  ],
])('%s stops a change of address', async ([, meanwhile, outcome], {world}) => {
  const ana = await confirmedPerson(world);
  await ana.post(CHANGE, {email: NEW, currentPassword: ana.password});
  const token = await lastToken(world, NEW);
  await meanwhile(world, ana);
  expect(await ana.outcome('POST', CONFIRM, {token})).toBe(outcome);
});
