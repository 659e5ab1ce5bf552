import {FEE, MIX, POLL} from '../studio';
import {GONE, MESSAGE} from './shared';

export const records = {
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
