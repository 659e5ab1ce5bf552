// Every write route, used so that it changes something. The announcement and repeat tests run them all.
//   'METHOD /path (a variant)': async studio => ({as, id?, body?, ...})
//   as       who calls; nobody by default
//   id       fills `:id`; the tribe's by default
//   again    what a repeat answers, if it is a refusal
//   adds     the tables in which a repeat may leave something
//   answersAnew  if a repeat finds nothing more to hand over
import {randomUUID} from 'node:crypto';
import {HOUR} from '@group-fitness/domain/time';
import {routeTable} from '../../src/platform/http/routeTable';
import {APP_ID} from '../stores';
import {PASSWORD} from '../world';
import {apple, FEE, MIX, picture, POLL, WORKOUT} from './studio';

const CLASS = {
  discipline: 'Yoga',
  localStart: '2027-03-11T10:00',
  durationMin: 60,
  capacity: 5,
};
const GONE = '404 not_found';
const SIGNED_OUT = '401 unauthorized';
const MOVE = {email: 'moved@example.com', currentPassword: PASSWORD};
const MESSAGE = {body: 'Hello'};

const lastToken = async (world, {email}) =>
  (await world.mailTo(email)).at(-1).token;
const byHand = (person, action) => ({
  id: randomUUID(),
  userId: person.id,
  action,
  reason: 'Seen',
});

/** Frozen as soon as the owner's plan lapses, and thawed when the first tribe goes. */
async function withFrozenTribe({world, owner, stranger}) {
  await (await world.createTribe({owner})).addStudent(stranger);
  await world.grantPlan(owner, 'elite', world.now() - HOUR);
}

const accounts = {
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

const tribes = {
  'POST /tribes': ({ana}) => ({
    as: ana,
    body: {name: 'Mine', disciplines: ['Yoga'], timezone: 'Asia/Tokyo'},
  }),
  'PATCH /tribes/:id': ({owner}) => ({as: owner, body: {name: 'Salsa Sur'}}),
  async 'DELETE /tribes/:id'(studio) {
    await withFrozenTribe(studio);
    return {as: studio.owner, again: GONE};
  },
  'POST /tribes/join': ({stranger, tribe}) => ({
    as: stranger,
    body: {code: tribe.inviteCode, referral: true},
  }),
  'POST /tribes/join (a former member, as staff)': ({lea, invite}) => ({
    as: lea,
    body: {code: invite.code},
  }),
  'POST /tribes/join (a student, as staff)': ({ana, invite}) => ({
    as: ana,
    body: {code: invite.code},
  }),
  'POST /tribes/:id/invite-code': ({members}) => ({as: members}),
  'POST /tribes/:id/approve-all': ({owner}) => ({as: owner}),
  'POST /memberships/:id/approve': ({owner, pia}) => ({
    as: owner,
    id: pia.membershipId,
  }),
  'POST /memberships/:id/reject': ({owner, pia}) => ({
    as: owner,
    id: pia.membershipId,
  }),
  'DELETE /memberships/:id': ({members, ana}) => ({
    as: members,
    id: ana.membershipId,
  }),
  'DELETE /memberships/:id (staff leave)': ({community}) => ({
    as: community,
    id: community.membershipId,
  }),
  'DELETE /memberships/:id (an application)': ({pia}) => ({
    as: pia,
    id: pia.membershipId,
  }),
  'POST /tribes/:id/staff-invites': ({owner}) => ({
    as: owner,
    body: {permissions: {}},
  }),
  'DELETE /staff-invites/:id': ({owner, invite}) => ({
    as: owner,
    id: invite.id,
    again: GONE,
  }),
  'PUT /memberships/:id/permissions': ({owner, fees}) => ({
    as: owner,
    id: fees.membershipId,
    body: {permissions: {members: true}},
  }),
  'PATCH /memberships/:id/permissions': ({owner, fees}) => ({
    as: owner,
    id: fees.membershipId,
    body: {permissions: {members: true}},
  }),
  'DELETE /memberships/:id/permissions': ({owner, community}) => ({
    as: owner,
    id: community.membershipId,
  }),
  'PUT /tribes/:id/transfer': ({owner, ben}) => ({
    as: owner,
    body: {userId: ben.id},
  }),
  'DELETE /tribes/:id/transfer (withdrawn)': ({owner}) => ({as: owner}),
  'DELETE /tribes/:id/transfer (declined)': ({ana}) => ({as: ana}),
  async 'POST /tribes/:id/transfer/accept'(studio) {
    await withFrozenTribe(studio);
    return {as: studio.ana};
  },
};

const classes = {
  'POST /tribes/:id/classes': ({schedule}) => ({
    as: schedule,
    body: {...CLASS, repeatWeekly: true},
  }),
  'POST /tribes/:id/cancel-dates': ({owner}) => ({
    as: owner,
    body: {from: '2027-03-09', to: '2027-03-20'},
  }),
  'POST /tribes/:id/class-preview': ({owner}) => ({as: owner, body: CLASS}),
  'POST /classes/:id/edit-preview': ({owner, weekly}) => ({
    as: owner,
    id: weekly.id,
    body: {localTime: '10:00', scope: 'following'},
  }),
  async 'DELETE /closures/:id'({owner, tribe}) {
    const id = randomUUID();
    await owner.post(`/tribes/${tribe.id}/cancel-dates`, {
      id,
      from: '2027-03-09',
      to: '2027-03-20',
    });
    return {as: owner, id, again: GONE};
  },
  async 'POST /classes/:id/restore'({owner, weekly}) {
    const body = {scope: 'following'};
    await owner.post(`/classes/${weekly.id}/cancel`, body);
    return {as: owner, id: weekly.id, body};
  },
  'DELETE /classes/:id': async ({schedule, tribe}) => ({
    as: schedule,
    id: (await tribe.addClass()).id,
    again: GONE,
  }),
  'PATCH /classes/:id (a series)': ({owner, weekly}) => ({
    as: owner,
    id: weekly.id,
    body: {localStart: CLASS.localStart, scope: 'following'},
  }),
  'PATCH /classes/:id (more places)': ({owner, full}) => ({
    as: owner,
    id: full.id,
    body: {capacity: 2},
  }),
  'PATCH /classes/:id (attended)': ({owner, underWay}) => ({
    as: owner,
    id: underWay.id,
    body: {discipline: 'Yoga'},
  }),
  'POST /classes/:id/cancel': ({owner, underWay}) => ({
    as: owner,
    id: underWay.id,
  }),
  async 'POST /classes/:id/booking'({ben, weekly}) {
    await ben.patch('/me', {prefersNoPhotos: true});
    return {as: ben, id: weekly.id};
  },
  'DELETE /classes/:id/booking': ({ana, full}) => ({as: ana, id: full.id}),
  'POST /classes/:id/waitlist': ({ben, weekly}) => ({as: ben, id: weekly.id}),
  'DELETE /classes/:id/waitlist': ({ben, full}) => ({as: ben, id: full.id}),
  'POST /classes/:id/check-ins': ({cai, underWay}) => ({
    as: cai,
    id: underWay.id,
    body: {id: randomUUID()},
    again: '409 already_checked_in',
  }),
  'POST /classes/:id/check-ins (staff)': ({attendance, underWay}) => ({
    as: attendance,
    id: underWay.id,
    again: '409 already_checked_in',
  }),
  'POST /classes/:id/check-ins/undo': ({ana, underWay, tap}) => ({
    as: ana,
    id: underWay.id,
    body: {id: tap.id},
  }),
  'PUT /classes/:id/reaction': ({ana, underWay}) => ({
    as: ana,
    id: underWay.id,
    body: {emoji: '🔥'},
  }),
  'POST /classes/:id/attendance-changes (add)': ({owner, earlier, cai}) => ({
    as: owner,
    id: earlier.id,
    body: byHand(cai, 'add'),
  }),
  'POST /classes/:id/attendance-changes (remove)': ({
    owner,
    underWay,
    ana,
  }) => ({as: owner, id: underWay.id, body: byHand(ana, 'remove')}),
  'POST /classes/:id/attendance-confirmations': ({owner, earlier, ben}) => ({
    as: owner,
    id: earlier.id,
    body: {userId: ben.id},
  }),
  'POST /workouts': ({ana}) => ({
    as: ana,
    body: {id: randomUUID(), ...WORKOUT},
  }),
  'PUT /workouts/:id': ({ana, workout}) => ({
    as: ana,
    id: workout.id,
    body: {...WORKOUT, date: '2027-03-05'},
  }),
  'DELETE /workouts/:id': ({ana, workout}) => ({
    as: ana,
    id: workout.id,
    again: GONE,
  }),
  'POST /classes/:id/photos': async ({owner, underWay}) => ({
    as: owner,
    id: underWay.id,
    query: `?id=${randomUUID()}`,
    body: await picture(),
  }),
  'POST /photos/:id/report': ({ana, photo}) => ({as: ana, id: photo.id}),
  'DELETE /tribes/:id/photos/:photoId': ({owner, photo}) => ({
    as: owner,
    photoId: photo.id,
    again: GONE,
  }),
  'DELETE /tribes/:id/photos/:photoId/report': ({owner, reported}) => ({
    as: owner,
    photoId: reported.id,
  }),
};

const records = {
  'POST /memberships/:id/fees': ({fees, ben}) => ({
    as: fees,
    id: ben.membershipId,
    body: FEE,
  }),
  'POST /tribes/:id/fees': ({fees}) => ({as: fees, body: FEE}),
  'PUT /fees/:id': ({fees, fee}) => ({
    as: fees,
    id: fee.id,
    body: {...FEE, status: 'paid'},
  }),
  'PATCH /fees/:id': ({fees, fee}) => ({
    as: fees,
    id: fee.id,
    body: {status: 'paid'},
  }),
  'DELETE /fees/:id': ({fees, fee}) => ({as: fees, id: fee.id, again: GONE}),
  'POST /tribes/:id/mixes': ({owner}) => ({as: owner, body: MIX}),
  'PUT /mixes/:id': ({owner, mix}) => ({
    as: owner,
    id: mix.id,
    body: {...MIX, title: 'Cool-down'},
  }),
  'PATCH /mixes/:id': ({owner, mix}) => ({
    as: owner,
    id: mix.id,
    body: {title: 'Cool-down'},
  }),
  'DELETE /mixes/:id': ({owner, mix}) => ({as: owner, id: mix.id, again: GONE}),
  async 'PUT /mixes/:id/share'({owner, mix}) {
    await owner.delete(`/mixes/${mix.id}/share`);
    return {as: owner, id: mix.id};
  },
  'DELETE /mixes/:id/share': ({owner, mix}) => ({as: owner, id: mix.id}),
  'POST /tribes/:id/polls': ({owner}) => ({as: owner, body: POLL}),
  'PUT /polls/:id/vote': ({cai, poll}) => ({
    as: cai,
    id: poll.id,
    body: {optionIndex: 1},
  }),
  'DELETE /polls/:id': ({community, poll}) => ({
    as: community,
    id: poll.id,
    again: GONE,
  }),
  'POST /tribes/:id/requests': ({ben}) => ({as: ben, body: MESSAGE}),
  'POST /messages/:id/answer': ({owner, request}) => ({
    as: owner,
    id: request.id,
    body: MESSAGE,
  }),
  'POST /memberships/:id/messages': ({owner, ben}) => ({
    as: owner,
    id: ben.membershipId,
    body: MESSAGE,
  }),
  'PUT /memberships/:id/student-of-the-month': ({owner, ben}) => ({
    as: owner,
    id: ben.membershipId,
  }),
  'PUT /me/reported-messages/:id': ({ana, answer}) => ({
    as: ana,
    id: answer.id,
  }),
  'PUT /me/blocks/:id': ({ana, community}) => ({as: ana, id: community.id}),
  'PUT /me/blocks/:id (by staff)': ({ana, community}) => ({
    as: community,
    id: ana.id,
  }),
  async 'DELETE /me/blocks/:id'({ana, community}) {
    await ana.put(`/me/blocks/${community.id}`);
    return {as: ana, id: community.id};
  },
};

export const scenarios = Object.entries({
  ...accounts,
  ...tribes,
  ...classes,
  ...records,
}).map(([name, arrange]) => ({
  name,
  arrange,
  entry: routeTable.find(({route}) => route === name.replace(/ \(.*/, '')),
}));

/** Arranges a scenario. Its `send` makes the same call each time, by default as the scenario's caller. */
export async function arranged({arrange, entry}, studio) {
  const {
    id = studio.tribe.id,
    photoId,
    query = '',
    ...call
  } = await arrange(studio);
  const path =
    entry.path.replace(':id', id).replace(':photoId', photoId) + query;
  const body =
    entry.repeat === 'once' ? {...call.body, id: randomUUID()} : call.body;
  const send = (as = call.as ?? studio.world.anyone) =>
    as.send(entry.method, path, body);
  return {...call, send};
}
