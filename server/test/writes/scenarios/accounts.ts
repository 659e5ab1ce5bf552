import {HOUR} from '@group-fitness/domain/time';
import {APP_ID} from '../../stores';
import {PASSWORD} from '../../world';
import {apple, picture} from '../studio';
import {byHand, lastToken, MOVE, SIGNED_OUT, withFrozenTribe} from './shared';

export const accounts = {
  'POST /auth/sign-up': () => ({
    body: {name: 'New', email: 'new@example.com', password: PASSWORD},
    again: '409 email_taken',
  }),
  'POST /auth/sign-in': ({ana}) => ({
    body: {email: ana.email, password: PASSWORD},
    adds: ['sessions'],
  }),
  'POST /auth/sign-out': ({ana}) => ({as: ana, again: SIGNED_OUT}),
  'POST /auth/magic-link': ({ana}) => ({
    body: {email: ana.email},
    adds: ['mailedLinks'],
  }),
  async 'POST /auth/magic-link/redeem'({world, ana}) {
    await world.anyone.post('/auth/magic-link', {email: ana.email});
    return {
      body: {token: await lastToken(world, ana)},
      again: '410 link_expired',
    };
  },
  'PATCH /me (name)': ({ana}) => ({as: ana, body: {name: 'Zoe'}}),
  "PATCH /me (the owner's name)": ({owner}) => ({
    as: owner,
    body: {name: 'Zoe'},
  }),
  "PATCH /me (a co-instructor's name)": ({community}) => ({
    as: community,
    body: {name: 'Zoe'},
  }),
  "PATCH /me (a former member's name)": ({lea}) => ({
    as: lea,
    body: {name: 'Zoe'},
  }),
  'PATCH /me (celebrations)': ({ana}) => ({as: ana, body: {celebrated: false}}),
  'PATCH /me (photos)': ({ana}) => ({as: ana, body: {prefersNoPhotos: true}}),
  'PATCH /me (a birthday today)': ({ana}) => ({
    as: ana,
    body: {birthday: '1990-03-09'},
  }),
  'PATCH /me (goal)': ({ana}) => ({as: ana, body: {weeklyGoal: 1}}),
  'PUT /me/password': ({ana}) => ({
    as: ana,
    body: {password: 'another one', currentPassword: PASSWORD},
  }),
  'POST /me/email-change': ({ana}) => ({as: ana, body: MOVE}),
  async 'POST /me/email-confirmation/redeem (a new address)'({world, ana}) {
    await ana.post('/me/email-change', MOVE);
    return {as: ana, body: {token: await lastToken(world, MOVE)}};
  },
  'POST /me/email-confirmation': ({ana}) => ({as: ana}),
  'POST /me/email-confirmation/redeem': async ({world, ana}) => ({
    as: ana,
    body: {token: await lastToken(world, ana)},
  }),
  'DELETE /me': ({ana}) => ({as: ana, again: SIGNED_OUT}),
  'DELETE /me (who posted a photo)': ({community}) => ({
    as: community,
    again: SIGNED_OUT,
  }),
  'POST /me/notices/deliver': ({ana}) => ({as: ana, answersAnew: true}),
  'POST /me/notices/read': ({ana}) => ({as: ana}),
  'POST /me/calendar': ({ana}) => ({as: ana}),
  'DELETE /me/calendar': ({ana}) => ({as: ana}),
  'PUT /me/public-profile': ({ana}) => ({as: ana, body: {enabled: false}}),
  'PATCH /me/public-profile': ({ana}) => ({as: ana, body: {showStreak: false}}),
  'POST /me/public-profile/link': ({ana}) => ({as: ana}),
  async 'POST /me/public-profile/refresh'({world, ana, owner, earlier}) {
    world.advance(1);
    await owner.post(
      `/classes/${earlier.id}/attendance-changes`,
      byHand(ana, 'add'),
    );
    return {as: ana};
  },
  // The same picture is stored again, under a new name.
  'PUT /me/avatar': async ({ana}) => ({
    as: ana,
    body: await picture(),
    adds: ['users'],
  }),
  async 'DELETE /me/avatar'({ana}) {
    await ana.put('/me/avatar', await picture());
    return {as: ana};
  },
  async 'POST /me/receipts'(studio) {
    const {world, owner} = studio;
    await withFrozenTribe(studio);
    const receipt = `group_fitness_elite_monthly:${owner.id}:${world.now()}`;
    return {as: owner, body: {store: 'test', receipt}};
  },
  'POST /app-store/notifications'({world, ana}) {
    const app = {
      bundleId: APP_ID,
      environment: 'Production',
      signedDate: world.now(),
    };
    const signedTransactionInfo = apple.sign({
      ...app,
      originalTransactionId: '1',
      productId: 'group_fitness_pro_monthly',
      appAccountToken: ana.id,
      purchaseDate: world.now(),
      expiresDate: world.now() + HOUR,
    });
    const data = {...app, appAppleId: 123, signedTransactionInfo};
    return {body: {signedPayload: apple.sign({data, signedDate: world.now()})}};
  },
};
