import type {Workout} from '@group-fitness/domain/api/progress';
import {ENTRY_READS} from './entryReads';
import type {QueueKind} from './kind';

interface EnteredWorkout extends Workout {
  /** When it was entered by the server's clock, as ISO 8601. Its date is measured from then. */
  loggedAt: string;
}

const workout: QueueKind<EnteredWorkout> = {
  send: (body, request) => request('POST /workouts', {body}),
  rereads: () => ENTRY_READS,
};

const workoutEdit: QueueKind<EnteredWorkout> = {
  send: ({id, ...body}, request) =>
    request('PUT /workouts/:id', {params: {id}, body}),
  rereads: () => ENTRY_READS,
};

const workoutDeletion: QueueKind<{id: string}> = {
  send: ({id}, request) => request('DELETE /workouts/:id', {params: {id}}),
  deliveredCodes: ['not_found'],
  rereads: () => ENTRY_READS,
};

export const progressKinds = {workout, workoutEdit, workoutDeletion};
