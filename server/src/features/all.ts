import type {ServerFeature} from '../platform/feature';
import type {Services} from '../platform/services';
import {accountsFeature} from './accounts/feature';
import {appLinksFeature} from './appLinks/feature';
import {attendanceFeature} from './attendance/feature';
import {billingFeature} from './billing/feature';
import type {Stores} from './billing/store';
import {bookingFeature} from './booking/feature';
import {calendarFeature} from './calendar/feature';
import {communityFeature} from './community/feature';
import {feesFeature} from './fees/feature';
import {leavingFeature} from './leaving/feature';
import {membersFeature} from './members/feature';
import {mixesFeature} from './mixes/feature';
import {moderationFeature} from './moderation/feature';
import {noticesFeature} from './notices/feature';
import {overviewFeature} from './overview/feature';
import {photosFeature} from './photos/feature';
import {progressFeature} from './progress/feature';
import {publicProfileFeature} from './publicProfile/feature';
import {recoveryFeature} from './recovery/feature';
import {reportsFeature} from './reports/feature';
import {scheduleFeature} from './schedule/feature';
import {siteFeature} from './site/feature';
import {staffFeature} from './staff/feature';
import {tribesFeature} from './tribes/feature';

export function createFeatures(
  services: Services,
  stores?: Stores,
): ServerFeature[] {
  return [
    recoveryFeature(),
    accountsFeature(services),
    tribesFeature(services),
    membersFeature(services),
    staffFeature(services),
    scheduleFeature(services),
    bookingFeature(services),
    attendanceFeature(services),
    noticesFeature(services),
    progressFeature(services),
    reportsFeature(services),
    calendarFeature(services),
    photosFeature(services),
    publicProfileFeature(services),
    leavingFeature(services),
    billingFeature(services, stores),
    feesFeature(services),
    mixesFeature(services),
    communityFeature(services),
    moderationFeature(services),
    overviewFeature(services),
    appLinksFeature(services),
    siteFeature(services),
  ];
}
