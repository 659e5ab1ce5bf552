import {TOKEN_PREFIXES} from '@group-fitness/domain/links';
import {SIGN_IN_IDLE} from '../../platform/access/caller';
import type {ServerFeature} from '../../platform/feature';
import {forgetting} from '../../platform/forget';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {
  checkEmailChange,
  finishEmailChange,
  startEmailChange,
} from './emailChange';
import {
  confirmEmail,
  redeemMagicLink,
  requestMagicLink,
  resendConfirmation,
} from './emailProof';
import {readMe} from './me';
import {setPassword, signIn, signUp} from './passwords';
import {signOut} from './signIns';
import {updateUser} from './users';

const jobs = {
  forgetSignIns: forgetting('sessions', {
    key: 'tokenHash',
    from: 'lastUsedAt',
    keptFor: SIGN_IN_IDLE,
  }),
  forgetLinks: forgetting('mailedLinks', {key: 'tokenHash', from: 'expiresAt'}),
  forgetEmailChanges: forgetting('emailChanges', {
    key: 'userId',
    from: 'expiresAt',
  }),
  forgetThrottles: forgetting('throttles', {key: 'key', from: 'resetsAt'}),
};

export function accountsFeature(services: Services): ServerFeature {
  const {read, write} = services;
  const mailConfigured = services.settings.SMTP_URL !== undefined;
  const handlers: HandlersOf<'accounts'> = {
    'GET /server': () => ({publicUrl: services.publicUrl(), mailConfigured}),
    'POST /auth/sign-up': ({body, request}) =>
      signUp(services, body, request.ip),
    'POST /auth/sign-in': ({body, request}) =>
      signIn(services, body, request.ip),
    'POST /auth/sign-out': ({caller}) => write(tx => signOut(tx, caller)),
    'POST /auth/magic-link': async ({body, request}) => {
      await requestMagicLink(services, body, request.ip);
      return {mailConfigured};
    },
    'POST /auth/magic-link/redeem': ({body}) =>
      write(tx => redeemMagicLink(tx, body)),
    'GET /me': ({caller, now}) => readMe(read, caller.id, now),
    'PATCH /me': async ({caller, body, now}) => {
      await write(tx => updateUser(tx, caller, body));
      return readMe(read, caller.id, now);
    },
    'PUT /me/password': ({caller, body}) => setPassword(services, caller, body),
    'POST /me/email-change': {
      before: ({caller, body}) => checkEmailChange(services, caller, body),
      first: (tx, {caller, body}) =>
        startEmailChange(tx, services.publicUrl(), caller.id, body.email),
      again: 'sameAnswer',
    },
    'POST /me/email-confirmation': {
      first: (tx, {caller}) =>
        resendConfirmation(tx, services.publicUrl(), caller.id),
      again: 'sameAnswer',
    },
    'POST /me/email-confirmation/redeem': ({caller, body: {token}}) =>
      write(tx =>
        token.startsWith(TOKEN_PREFIXES.changeEmail)
          ? finishEmailChange(tx, services.publicUrl(), caller.id, token)
          : confirmEmail(tx, caller, token),
      ),
  };
  return {handlers, jobs};
}
