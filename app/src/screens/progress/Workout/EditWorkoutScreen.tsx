import {isDate} from '@group-fitness/domain/dates';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {leaveWithoutAsking} from '../../../components/overlays/discard';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {enqueue} from '../../../services/queue/queue';
import {useFrame} from '../../../widgets/frame/useFrame';
import {useWeeksFrom} from '../../../widgets/progress/useWeeksFrom';
import {WorkoutForm} from './WorkoutForm';

type Params = {
  id: string;
  date: string;
};

export function EditWorkoutScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {t} = useTranslation('progress');
  return (
    <Screen {...useFrame(t('workout.edit'))}>
      {isDate(params.date) ? <Editor key={params.id} {...params} /> : <Gone />}
    </Screen>
  );
}

function Gone(): ReactElement {
  const {t} = useTranslation('progress');
  return (
    <Card>
      <EmptyState icon="run" title={t('workout.gone')} />
    </Card>
  );
}

function Editor({id, date}: Params): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const query = useWeeksFrom(date);
  const remove = useConfirmedWrite(() => enqueue('workoutDeletion', {id}), {
    question: {
      title: t('workout.deleteTitle'),
      message: t('workout.deleteHint'),
      confirmLabel: t('workout.deleteConfirm'),
    },
    onSuccess() {
      showToast(t('workout.deleted'));
      leaveWithoutAsking(() => navigation.goBack());
    },
  });

  return (
    <Loaded card query={query}>
      {({entries}) => {
        const entry = entries.find(each => each.id === id);
        return entry?.durationMin ? (
          <WorkoutForm workout={{...entry, durationMin: entry.durationMin}}>
            <Button
              variant="dangerText"
              label={t('workout.delete')}
              onPress={() => remove.ask()}
            />
          </WorkoutForm>
        ) : (
          <Gone />
        );
      }}
    </Loaded>
  );
}
