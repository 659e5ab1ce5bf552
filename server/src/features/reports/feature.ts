import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {exportAttendance} from './export';
import {attendanceReport} from './report';

export function reportsFeature({read}: Services): ServerFeature {
  const handlers: HandlersOf<'reports'> = {
    'GET /tribes/:id/attendance-report': ({tribe, now}) =>
      attendanceReport(read, tribe, now),
    'GET /tribes/:id/attendance-export': ({tribe, query, now, reply}) => {
      reply.header(
        'content-disposition',
        'attachment; filename="attendance.csv"',
      );
      return exportAttendance(read, tribe, query.from, now);
    },
  };
  return {handlers};
}
