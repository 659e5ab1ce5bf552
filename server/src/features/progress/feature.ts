import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {readMonth, readProgress} from './figures';
import {deleteWorkout, editWorkout, logWorkout} from './workouts';

export function progressFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'progress'> = {
    'GET /me/progress': ({caller, now}) => readProgress(read, caller, now),
    'GET /me/progress/month': ({caller, query}) =>
      readMonth(read, caller.id, query.month),
    async 'POST /workouts'({caller, body, reply}) {
      const {workout, isNew} = await write(tx => logWorkout(tx, caller, body));
      if (!isNew) reply.code(200);
      return workout;
    },
    'PUT /workouts/:id': ({caller, params, body}) =>
      write(tx => editWorkout(tx, caller, params.id, body)),
    'DELETE /workouts/:id': ({caller, params}) =>
      write(tx => deleteWorkout(tx, caller.id, params.id)),
  };
  return {handlers};
}
