import type {InputOf} from '@group-fitness/domain/api/routes';
import {type Reply, request} from './http';
import {read} from './reads';

export const meQuery = read('GET /me', {saved: true});
export const serverQuery = read('GET /server', {saved: true});

export type SignedIn = Reply<'POST /auth/sign-in'> & {offerPassword?: boolean};

export function openAccount(
  body: InputOf<'POST /auth/sign-up', 'body'>,
): Promise<SignedIn> {
  return request('POST /auth/sign-up', {body});
}

export function checkPassword(
  body: InputOf<'POST /auth/sign-in', 'body'>,
): Promise<SignedIn> {
  return request('POST /auth/sign-in', {body, repeatable: true});
}

export function askForMagicLink(
  body: InputOf<'POST /auth/magic-link', 'body'>,
): Promise<Reply<'POST /auth/magic-link'>> {
  return request('POST /auth/magic-link', {body});
}

export function redeemMagicLink(
  body: InputOf<'POST /auth/magic-link/redeem', 'body'>,
): Promise<SignedIn> {
  return request('POST /auth/magic-link/redeem', {body});
}

/** Makes `GET /me` stale. */
export function changeMe(
  body: InputOf<'PATCH /me', 'body'>,
): Promise<Reply<'PATCH /me'>> {
  return request('PATCH /me', {body, repeatable: true});
}

export function setPassword(
  body: InputOf<'PUT /me/password', 'body'>,
): Promise<void> {
  // A repeat would carry a current password that no longer is.
  return request('PUT /me/password', {body, repeatable: false});
}

export function resendConfirmation(): Promise<void> {
  return request('POST /me/email-confirmation');
}

export function confirmEmail(token: string): Promise<void> {
  return request('POST /me/email-confirmation/redeem', {body: {token}});
}
