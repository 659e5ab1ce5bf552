import {GONE, withFrozenTribe} from './shared';

export const tribes = {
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
