import {STAFF} from './callers';

export default {'GET /tribes/:id/overview': {allowed: STAFF}};
