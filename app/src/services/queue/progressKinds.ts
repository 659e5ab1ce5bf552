import type {Workout} from '@group-fitness/domain/api/progress';
import {readsOf} from '@group-fitness/domain/topics';
import type {QueueKind} from './kind';

interface EnteredWorkout extends Workout {
  /** When it was entered by the server's clock, as ISO 8601. Its date is measured from then. */
  loggedAt: string;
  /** The class whose refused tap it takes the place of. */
  standsFor?: string;
}

const workout: QueueKind<EnteredWorkout> = {
  send: (body, request) => request('POST /workouts', {body}),
  shownOver: () => readsOf(['progress']),
};

const workoutEdit: QueueKind<EnteredWorkout> = {
  send: ({id, ...body}, request) =>
    request('PUT /workouts/:id', {params: {id}, body}),
  shownOver: () => readsOf(['progress']),
};

const workoutDeletion: QueueKind<{id: string}> = {
  send: ({id}, request) => request('DELETE /workouts/:id', {params: {id}}),
  deliveredCodes: ['not_found'],
  shownOver: () => readsOf(['progress']),
};

export const progressKinds = {workout, workoutEdit, workoutDeletion};
