import {randomUUID} from 'node:crypto';
import {picture, WORKOUT} from '../studio';
import {byHand, CLASS, GONE} from './shared';

export const classes = {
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
