import {SIGNED_IN, withFlag} from './callers';

const staff = {allowed: withFlag('community')};
const staffOnElite = {...staff, plan: 'elite'};

// Which photos a signed-in person gets is in features/photos/viewers.test.ts.
export default {
  'POST /classes/:id/photos': staffOnElite,
  'GET /classes/:id/photo-audience': staffOnElite,
  'GET /me/photos': {allowed: SIGNED_IN},
  'GET /photos/:id': {allowed: SIGNED_IN},
  'POST /photos/:id/report': {allowed: SIGNED_IN},
  'GET /tribes/:id/photos': staffOnElite,
  'GET /tribes/:id/photos/:photoId': staffOnElite,
  'DELETE /tribes/:id/photos/:photoId': staff,
  'DELETE /tribes/:id/photos/:photoId/report': staff,
};
