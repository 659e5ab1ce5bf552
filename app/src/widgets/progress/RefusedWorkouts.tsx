import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/layout/Banner';
import {useQueue} from '../../hooks/useQueue';
import {useWrite} from '../../hooks/useWrite';
import {dropItem} from '../../services/queue/items';
import {codeText} from '../../utils/apiError';
import {dateLabel} from '../../utils/format';

export function RefusedWorkouts(): ReactNode {
  const {t} = useTranslation('progress');
  const dismiss = useWrite(dropItem);
  return useQueue('workout', 'workoutEdit').map(
    item =>
      item.state === 'refused' && (
        <Banner
          key={item.id}
          tint="danger"
          title={t('workout.refused', {
            discipline: item.payload.discipline,
            date: dateLabel(item.payload.date),
          })}
          message={
            item.code === 'invalid_input'
              ? t('workout.tooLate')
              : codeText(item.code)
          }
          action={{
            label: t('workout.dismiss'),
            onPress: () => dismiss.mutate(item),
          }}
        />
      ),
  );
}
