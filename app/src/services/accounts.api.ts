import type {InputOf} from '@group-fitness/domain/api/routes';
import {newId} from '../device/newId';
import {codeOf, isTemporary} from '../utils/apiError';
import type {Reply} from './http';
import {read} from './reads';
import {request} from './request';

export const meQuery = read('GET /me', {saved: true});
export const serverQuery = read('GET /server', {saved: true});

export type SignedIn = Reply<'POST /auth/sign-in'> &
  Partial<Reply<'POST /auth/magic-link/redeem'>>;

export async function openAccount(
  body: InputOf<'POST /auth/sign-up', 'body'>,
): Promise<SignedIn> {
  try {
    return await request('POST /auth/sign-up', {body, neverRetry: true});
  } catch (error) {
    if (!isTemporary(codeOf(error))) throw error;
    // Only the reply may have been lost.
    const {email, password} = body;
    return checkPassword({email, password}).catch(() =>
      Promise.reject(error as Error),
    );
  }
}

export function checkPassword(
  body: InputOf<'POST /auth/sign-in', 'body'>,
): Promise<SignedIn> {
  return request('POST /auth/sign-in', {body});
}

export function askForMagicLink(
  body: InputOf<'POST /auth/magic-link', 'body'>,
): Promise<Reply<'POST /auth/magic-link'>> {
  return request('POST /auth/magic-link', {body, neverRetry: true});
}

export function redeemMagicLink(
  body: InputOf<'POST /auth/magic-link/redeem', 'body'>,
): Promise<SignedIn> {
  return request('POST /auth/magic-link/redeem', {body, neverRetry: true});
}

export function changeMe(
  body: InputOf<'PATCH /me', 'body'>,
): Promise<Reply<'PATCH /me'>> {
  return request('PATCH /me', {body});
}

export function setPassword(
  body: InputOf<'PUT /me/password', 'body'>,
): Promise<void> {
  return request('PUT /me/password', {body});
}

export function changeEmail(
  id: string,
  body: InputOf<'POST /me/email-change', 'body'>,
): Promise<void> {
  return request('POST /me/email-change', {id, body});
}

export function resendConfirmation(): Promise<void> {
  return request('POST /me/email-confirmation', {id: newId()});
}

export function confirmEmail(token: string): Promise<void> {
  return request('POST /me/email-confirmation/redeem', {body: {token}});
}
