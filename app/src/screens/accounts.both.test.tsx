import {screen} from '@testing-library/react-native';
import {fill, killApp, openApp, openLink, press} from '../../test/app';
import {call, newPerson, newTribe, PASSWORD, server} from '../../test/server';
import {signal} from '../../test/signal';

const signIn = (email, password) =>
  call(null, 'POST /auth/sign-in', {email, password});

test('sign-up puts each problem at its field and keeps what was typed', async () => {
  await newPerson('Ana', {email: 'ana@example.com'});
  await openApp();
  await press('Create an account');
  await fill('Name', 'Ana Ruiz');
  await fill('Email', 'Ana@Example.com ');
  await fill('Password', 'short');
  await press('Sign up');
  await screen.findByText('Use at least 8 characters');

  await fill('Password', PASSWORD);
  await press('Sign up');
  await screen.findByText(/already has an account/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Ruiz');

  await fill('Email', 'ruiz@example.com');
  await press('Increase Weekly goal');
  await press('Sign up');
  await screen.findByText('Find your tribe');
  expect(
    await call(await signIn('ruiz@example.com', PASSWORD), 'GET /me'),
  ).toMatchObject({name: 'Ana Ruiz', weeklyGoal: 4});
});

test('sign-in tells a wrong password from no connection', async () => {
  const {email} = await newPerson('Ana');
  await openApp();
  await fill('Email', email);
  await fill('Password', 'not this one');
  await press('Sign in');
  await screen.findByText('That email and password do not match.');

  signal.set('airplane');
  await press('Sign in');
  await screen.findByText(/No connection/);
});

test('an invitation survives a sign-up by magic link, with the app closed in between', async () => {
  const tribe = await newTribe(await newPerson('Olga'));
  await openApp({path: `/join/${tribe.inviteCode}`});
  await press('I already have an account');
  await press('Email me a sign-in link');
  await screen.findByText(/Mail is not set up/);
  await fill('Email', 'new@example.com');
  await press('Send link');
  await screen.findByText('No email was sent');
  await killApp();
  signal.set('good');

  await openApp({path: await server.mailedLink('new@example.com', 'magic')});
  await press('Continue');
  await fill('Name', 'Nuria');
  await press('Sign up');
  await press('Join');
  await screen.findByText('Waiting for approval');
});

test('a confirmation link confirms the address of a running app', async () => {
  const ana = await newPerson('Ana');
  await openApp({as: ana, path: '/profile'});
  await screen.findByText('Confirm your email');

  openLink(await server.mailedLink(ana.email, 'confirm'));
  await screen.findByText('Email confirmed');
  await press('Continue');
  await press('Profile', 'tab');
  await screen.findByText('My tribes');
  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test('changing the password needs the current one', async () => {
  const ana = await newPerson('Ana');
  await openApp({as: ana, path: '/profile'});
  await press('Change password');
  await fill('Current password', 'not this one');
  await fill('New password', 'a better one');
  await press('Save password');
  await screen.findByText('That is not your current password.');

  await fill('Current password', PASSWORD);
  await press('Save password');
  await screen.findByText('Password saved');
  expect(await signIn(ana.email, 'a better one')).toMatchObject({
    user: {id: ana.id},
  });
});
