import {withFlag} from './callers';

export default {
  'GET /tribes/:id/attendance-report': {allowed: withFlag('attendance')},
  'GET /tribes/:id/attendance-export': {allowed: withFlag('attendance')},
};
