import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {listManualChanges} from './changes';
import {arriving} from './laterActs';
import {changeAttendance, confirmWalkIn} from './manual';
import {readRoll} from './roll';
import {checkIn, react, undoTap} from './taps';

export function attendanceFeature(services: Services): ServerFeature {
  const {read, write} = services;
  const handlers: HandlersOf<'attendance'> = {
    'POST /classes/:id/check-ins': call =>
      arriving(
        services,
        {classId: call.params.id, userId: call.caller.id, at: call.body.at},
        tx => checkIn(tx, call, call.params.id, call.body),
      ),
    'POST /classes/:id/check-ins/undo': call =>
      write(tx => undoTap(tx, call, call.params.id, call.body)),
    'PUT /classes/:id/reaction': call =>
      write(tx => react(tx, call, call.params.id, call.body.emoji)),
    'GET /classes/:id/attendance': call => readRoll(read, call, call.params.id),
    'POST /classes/:id/attendance-changes': async call => {
      const {id, isRepeat} = await arriving(
        services,
        {classId: call.params.id, ...call.body},
        tx => changeAttendance(tx, call, call.params.id, call.body),
      );
      if (isRepeat) call.reply.code(200);
      return {id};
    },
    'GET /classes/:id/attendance-changes': ({params}) =>
      listManualChanges(read, params.id),
    'POST /classes/:id/attendance-confirmations': ({tribe, params, body}) =>
      write(tx => confirmWalkIn(tx, tribe.id, params.id, body.userId)),
  };
  return {handlers};
}
