import {MINUTE} from '@group-fitness/domain/time';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fill, openApp, openLink, press} from '../../test/app';
import {call, newPerson, PASSWORD, server, START} from '../../test/server';
import {signal} from '../../test/signal';

const LATER = START + 20 * MINUTE;

async function resetLink({email}) {
  await call(null, 'POST /auth/magic-link', {email, resetPassword: true});
  return server.mailedLink(email, 'magic');
}

test('an expired reset link offers another reset', async () => {
  const path = await resetLink(await newPerson('Ana'));
  await server.setTime(LATER);
  await openApp({path});
  await press('Continue');
  await press('Send a new link');
  await screen.findByText('Reset your password');
});

test('a link that erases a password says so', async () => {
  await openApp({path: await resetLink(await newPerson('Ana'))});
  await press('Continue');
  await screen.findByText('Your old password no longer works');
});

test('a password chosen too long after its link says why it was not saved', async () => {
  const ana = await newPerson('Ana');
  const token = (await server.mailedLink(ana.email, 'confirm'))
    .split('/')
    .at(-1);
  await call(ana, 'POST /me/email-confirmation/redeem', {token});
  await openApp({path: await resetLink(ana)});
  await press('Continue');
  await fill('New password', 'battery staple');
  await server.setTime(LATER);
  await press('Save password');
  await screen.findByText('Your password was not changed');
  await press('Send a new link');
  await screen.findByText('Reset your password');
});

test('an address is changed with the password, and confirmed at the new one', async () => {
  const ana = await newPerson('Ana');
  await openApp({as: ana, path: '/change-email'});
  await fill('New email', 'New@example.com');
  await fill('Current password', PASSWORD);
  await press('Send link');
  await screen.findByText('No email was sent');
  openLink(await server.mailedLink('new@example.com', 'confirm'));
  await screen.findByText('Changes to your classes now reach new@example.com.');
});

test('without a password, a sign-in link leads back to the change of address', async () => {
  const email = 'ana@example.com';
  await call(null, 'POST /auth/magic-link', {email});
  const {token, user} = await call(null, 'POST /auth/magic-link/redeem', {
    token: (await server.mailedLink(email, 'magic')).split('/').at(-1),
    newcomer: {name: 'Ana'},
  });
  await server.setTime(LATER);
  await openApp({as: {id: user.id, token}, path: '/change-email'});
  await fill('New email', 'new@example.com');
  await press('Send link');
  await press('Email me a sign-in link');
  await screen.findByText(/^Mail is not set up/);
  openLink(await server.mailedLink(email, 'magic'));
  await press('Continue');
  await waitFor(() =>
    expect(screen.getByLabelText('New email')).toHaveDisplayValue(''),
  );
  await fill('New email', 'new@example.com');
  await press('Send link');
  await screen.findByText('No email was sent');
});

test('a link that nothing can open says so', async () => {
  await openApp({as: await newPerson('Ana'), path: '/profile'});
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await press('Privacy and contact');
  await screen.findByText('Nothing on this phone could open that link.');
});

test('an account is known to be deleted, though the reply was lost', async () => {
  await openApp({as: await newPerson('Ana'), path: '/delete-account'});
  signal.loseReply(/^DELETE/);
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account is deleted');
});
