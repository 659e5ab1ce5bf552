import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {localDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {serverNow} from '../../../../core/serverClock';
import {dateOf} from '../../../../widgets/classes/agenda';
import {CancelClassSheet} from './CancelClassSheet';
import {CancelDatesSheet} from './CancelDatesSheet';
import {ClassMenuSheet, type ClassTask} from './ClassMenuSheet';
import {AddClassSheet} from './form/AddClassSheet';
import {EditClassSheet} from './form/EditClassSheet';
import {RestoreOrDeleteSheet} from './RestoreOrDeleteSheet';

export type Task =
  | {kind: 'add' | 'cancelDates'; date: string}
  | {kind: ClassTask | 'menu'; session: ClassSession};

interface Props {
  tribe: MyTribe;
  task: Task;
  onTask: (task: Task | undefined) => void;
  /** Gets the date to show. */
  onSaved: (date: string) => void;
}

/** The one sheet that is open over the schedule. */
export function TaskSheet({tribe, task, onTask, onSaved}: Props): ReactElement {
  const shared = {tribe, onSaved, onClose: () => onTask(undefined)};
  switch (task.kind) {
    case 'add':
      return <AddClassSheet {...shared} date={task.date} />;
    case 'cancelDates':
      return (
        <CancelDatesSheet
          tribeId={tribe.id}
          date={task.date}
          onClose={shared.onClose}
        />
      );
    case 'menu':
      return (
        <ClassMenuSheet
          {...shared}
          session={task.session}
          onChoose={kind => onTask({...task, kind})}
        />
      );
    case 'copy': {
      const [, date = ''] = [
        dateOf(task.session),
        localDate(serverNow(), tribe.timezone),
      ].sort();
      return <AddClassSheet {...shared} date={date} copyOf={task.session} />;
    }
    case 'edit':
      return <EditClassSheet {...shared} session={task.session} />;
    case 'cancel':
      return <CancelClassSheet {...shared} session={task.session} />;
    case 'restore':
    case 'delete':
      return (
        <RestoreOrDeleteSheet
          {...shared}
          action={task.kind}
          session={task.session}
        />
      );
  }
}
