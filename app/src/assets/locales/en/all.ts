import {NOTICES} from '@group-fitness/domain/messages/all';
import {PROBLEMS} from '@group-fitness/domain/messages/problems';
import accounts from './accounts';
import attendance from './attendance';
import calendar from './calendar';
import common from './common';
import community from './community';
import errors from './errors';
import fees from './fees';
import inbox from './inbox';
import leaving from './leaving';
import members from './members';
import mixes from './mixes';
import moderation from './moderation';
import photos from './photos';
import plans from './plans';
import progress from './progress';
import publicProfile from './publicProfile';
import reports from './reports';
import schedule from './schedule';
import shell from './shell';
import today from './today';
import tribes from './tribes';

export const en = {
  accounts,
  attendance,
  calendar,
  common,
  community,
  errors,
  fees,
  inbox,
  leaving,
  members,
  mixes,
  moderation,
  photos,
  plans,
  progress,
  publicProfile,
  reports,
  schedule,
  shell,
  today,
  tribes,
  notices: NOTICES,
  problems: PROBLEMS,
};
