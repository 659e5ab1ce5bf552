import {screen} from '@testing-library/react-native';
import {inSync, openApp, openLink, press} from '../../test/app';
import {call, newPerson, newTribe, server} from '../../test/server';

async function invitation() {
  const {inviteCode} = await newTribe(await newPerson('Olga Marín'));
  return {inviteCode, path: `/join/${inviteCode}?ref=1`};
}

test.each(['cold', 'warm'])(
  'signed in, a referral link opens Join from a %s start',
  async start => {
    const {inviteCode, path} = await invitation();
    await openApp({
      as: await newPerson('Ana Ruiz'),
      path: start === 'cold' ? path : undefined,
    });
    await inSync();
    if (start === 'warm') openLink(path);
    expect(await screen.findByDisplayValue(inviteCode)).toBeOnTheScreen();
  },
);

test('signed out, a running app takes an invitation to Sign up, and a magic link on to Join', async () => {
  const {inviteCode, path} = await invitation();
  const {email} = await newPerson('Ana Ruiz');
  await openApp();
  openLink(path);
  await screen.findByRole('button', {name: 'Sign up'});

  await call(null, 'POST /auth/magic-link', {email});
  openLink(await server.mailedLink(email, 'magic'));
  await press('Continue');
  await press('Not now');
  expect(await screen.findByDisplayValue(inviteCode)).toBeOnTheScreen();
});
