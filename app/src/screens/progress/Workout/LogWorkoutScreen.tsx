import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/layout/Screen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {WorkoutForm} from './WorkoutForm';

export function LogWorkoutScreen(): ReactElement {
  const {t} = useTranslation('progress');
  return (
    <Screen {...useFrame(t('workout.log'))}>
      <WorkoutForm />
    </Screen>
  );
}
