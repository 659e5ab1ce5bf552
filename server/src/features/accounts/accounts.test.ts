import {DAY, MINUTE} from '@group-fitness/domain/time';
import {describe, expect} from 'vitest';
import {client} from '../../../test/client';
import {many, tally} from '../../../test/people';
import {test} from '../../../test/worldTest';
import {
  privateLinkOwner,
  replacePrivateLink,
} from '../../platform/access/privateLinks';

const signIn = (world, {email, password}) =>
  world.anyone.outcome('POST', '/auth/sign-in', {email, password});
const REDEEM = '/auth/magic-link/redeem';

async function magicLink(world, email, resetPassword = false) {
  world.advance(1);
  await world.anyone.post('/auth/magic-link', {email, resetPassword});
  return (await world.mailTo(email)).findLast(
    mail => !mail.subject.startsWith('Confirm'),
  );
}

async function signInByLink(world, email, resetPassword) {
  const {token} = await magicLink(world, email, resetPassword);
  const answer = await world.anyone.post(REDEEM, {token});
  return {...client(world.url, answer.token), ...answer};
}

describe('passwords', () => {
  test('an email is matched without regard to case or spaces', async ({
    world,
  }) => {
    const ana = await world.signUp('Ana', {email: 'Ana@Example.com '});

    expect(await signIn(world, {...ana, email: 'ana@example.com'})).toBe('200');
    await expect(
      world.signUp('Ana', {email: ' ANA@example.com'}),
    ).rejects.toThrow(/409.*email_taken/);
  });

  test('an email that a keyboard gave an accent is refused with that reason', async ({
    world,
  }) => {
    await expect(
      world.signUp('José', {email: 'josé@example.com'}),
    ).rejects.toThrow(/400.*"email":"Must have no accents/);
  });

  test('neither a password nor a token is stored as it is', async ({world}) => {
    const ana = await world.signUp();
    const {db} = world.services.read;
    const stored = JSON.stringify(
      await db.selectFrom(['users', 'sessions']).selectAll().execute(),
    );

    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(ana.password);
    expect(stored).not.toContain(ana.token);
  });

  test('wrong ones are throttled, even in a burst, for that account and 15 minutes', async ({
    world,
  }) => {
    const [ana, bea] = await many(2, world.signUp);
    const wrong = () => signIn(world, {...ana, password: 'not this one'});

    expect(await tally(await many(14, wrong))).toEqual({
      '401 wrong_credentials': 10,
      '429 too_many_requests': 4,
    });
    await world.restart();
    expect(await signIn(world, ana)).toBe('429 too_many_requests');
    expect(await signIn(world, bea)).toBe('200');
    world.advance(15 * MINUTE);
    expect(await signIn(world, ana)).toBe('200');
  });

  test('a change needs the current one, and ends the other sign-ins', async ({
    world,
  }) => {
    const ana = await world.signUp();
    const {token} = await world.anyone.post('/auth/sign-in', {
      email: ana.email,
      password: ana.password,
    });
    const change = currentPassword =>
      ana.outcome('PUT', '/me/password', {
        password: 'a new secret',
        currentPassword,
      });

    expect(await change()).toBe('400 invalid_input');
    expect(await change('not this one')).toBe('403 wrong_password');
    expect(await change(ana.password)).toBe('204');
    expect(await client(world.url, token).outcome('GET', '/me')).toBe(
      '401 unauthorized',
    );
    expect(await ana.outcome('GET', '/me')).toBe('200');
    expect(await signIn(world, {...ana, password: 'a new secret'})).toBe('200');
  });
});

test('a sign-in survives a restart, and ends on signing out or after 90 days unused', async ({
  world,
}) => {
  const [regular, absent, leaver] = await many(3, world.signUp);
  await leaver.post('/auth/sign-out');
  await world.restart();
  expect(await leaver.outcome('GET', '/me')).toBe('401 unauthorized');

  world.advance(89 * DAY);
  await regular.get('/me');
  world.advance(DAY);

  expect(await absent.outcome('GET', '/me')).toBe('401 unauthorized');
  expect(await regular.outcome('GET', '/me')).toBe('200');
});

test('200 people on one address sign up, join and check in at once', async ({
  world,
}) => {
  const tribe = await world.createTribe({plan: 'pro'});
  const path = `/classes/${(await tribe.addClass({inMinutes: 0})).id}`;

  const people = await many(200, tribe.addApplicant);
  await tribe.owner.post(`/tribes/${tribe.id}/approve-all`);

  expect(
    await tally(
      people.map(person => person.outcome('POST', `${path}/check-ins`)),
    ),
  ).toEqual({201: 200});
  expect((await tribe.owner.get(path)).checkedInCount).toBe(200);
});

describe('a magic link', () => {
  test('survives being opened, works once, and lasts 15 minutes', async ({
    world,
  }) => {
    const {email} = await world.signUp();
    const {link, token} = await magicLink(world, email);
    await (await fetch(link)).arrayBuffer();
    const redeem = token => world.anyone.outcome('POST', REDEEM, {token});

    expect(await tally([redeem(token), redeem(token)])).toEqual({
      200: 1,
      '410 link_expired': 1,
    });

    const second = await magicLink(world, email);
    world.advance(15 * MINUTE);
    expect(await redeem(second.token)).toBe('410 link_expired');
  });

  test('is answered alike for any address, and signs up a new one', async ({
    world,
  }) => {
    const ask = email => world.anyone.post('/auth/magic-link', {email});
    expect(await ask((await world.signUp()).email)).toEqual(
      await ask('new@example.com'),
    );
    const [{token}] = await world.mailTo('new@example.com');

    expect(await world.anyone.outcome('POST', REDEEM, {token})).toBe(
      '422 name_required',
    );
    const answer = await world.anyone.post(REDEEM, {
      token,
      newcomer: {name: 'Nora'},
    });
    expect(await client(world.url, answer.token).get('/me')).toMatchObject({
      name: 'Nora',
      emailConfirmed: true,
      hasPassword: false,
    });
  });

  test('takes an unconfirmed account from whoever opened it', async ({
    world,
  }) => {
    const impostor = await world.signUp();
    const {read, write} = world.services;
    const feed = await write(tx =>
      replacePrivateLink(tx, impostor.id, 'calendar'),
    );
    const live = await impostor.listen();

    const owner = await signInByLink(world, impostor.email);

    expect(owner).toMatchObject({offerPassword: true, user: {id: impostor.id}});
    expect(await impostor.outcome('GET', '/me')).toBe('401 unauthorized');
    expect(await signIn(world, impostor)).toBe('401 wrong_credentials');
    expect(await privateLinkOwner(read, feed, 'calendar')).toBeUndefined();
    await live.closed;
  });

  test('leaves a confirmed account whole, and resets its password for 15 minutes', async ({
    world,
  }) => {
    const ana = await world.signUp();
    await world.confirmEmail(ana);
    const reset = person =>
      person.outcome('PUT', '/me/password', {password: 'a new secret'});

    const slow = await signInByLink(world, ana.email);
    expect(await ana.get('/me')).toMatchObject({hasPassword: true});
    world.advance(15 * MINUTE);
    expect(await reset(slow)).toBe('400 invalid_input');
    expect(await reset(await signInByLink(world, ana.email, true))).toBe('204');
  });
});

test("a confirmation needs the account's own sign-in, and signs nobody in", async ({
  world,
}) => {
  const [ana, bea] = await many(2, world.signUp);
  const [{token}] = await world.mailTo(ana.email);
  const confirm = person =>
    person.outcome('POST', '/me/email-confirmation/redeem', {token});

  expect(await world.anyone.outcome('POST', REDEEM, {token})).toBe(
    '410 link_expired',
  );
  expect(await confirm(bea)).toBe('403 wrong_account');
  expect(await confirm(ana)).toBe('204');
  expect((await ana.get('/me')).emailConfirmed).toBe(true);
});

test('the confirmation is mailed again on request, until the address is confirmed', async ({
  world,
}) => {
  const ana = await world.signUp();
  await ana.post('/me/email-confirmation');
  expect(await world.mailTo(ana.email)).toHaveLength(2);
  await world.confirmEmail(ana);
  await ana.post('/me/email-confirmation');
  expect(await world.mailTo(ana.email)).toHaveLength(2);
});
