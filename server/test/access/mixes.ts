import {withFlag} from './callers';

const allowed = withFlag('schedule');
const create = async ({tribe}) =>
  (
    await tribe.owner.post(`/tribes/${tribe.id}/mixes`, {
      title: 'Warm-up',
      tracks: [],
    })
  ).id;

export default {
  'GET /tribes/:id/mixes': {allowed},
  'POST /tribes/:id/mixes': {allowed},
  'GET /mixes/:id': {allowed, create},
  'PUT /mixes/:id': {allowed, create},
  'PATCH /mixes/:id': {allowed, create},
  'DELETE /mixes/:id': {allowed, create},
  'PUT /mixes/:id/share': {allowed, create},
  'DELETE /mixes/:id/share': {allowed, create},
};
