import type {Reply} from './http';
import {read, type Read} from './reads';
import {request} from './request';

export const attendanceReportQuery = (
  id: string,
): Read<Reply<'GET /tribes/:id/attendance-report'>> =>
  read('GET /tribes/:id/attendance-report', {params: {id}});

export const fetchAttendanceCsv = (
  id: string,
  from?: string,
): Promise<ArrayBuffer> =>
  request('GET /tribes/:id/attendance-export', {
    params: {id},
    query: {from},
    responseType: 'arraybuffer',
  });
