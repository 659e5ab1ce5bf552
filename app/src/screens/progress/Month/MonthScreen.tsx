import {isDate, monthOf} from '@group-fitness/domain/dates';
import {localDate, MINUTE} from '@group-fitness/domain/time';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/layout/Screen';
import {useMe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MonthCard} from '../../../widgets/progress/MonthCard';

/** Where a monthly summary's notice leads. A link to no past month shows this one. */
export function MonthScreen({
  route: {
    params: {month},
  },
}: StaticScreenProps<{month: string}>): ReactElement {
  const {t} = useTranslation('progress');
  const today = localDate(useNow(MINUTE), useMe().homeZone);
  const isPast = isDate(`${month}-01`) && month < monthOf(today);

  return (
    <Screen {...useFrame(t('month.title'))}>
      <MonthCard
        key={month}
        today={today}
        initialMonth={isPast ? month : undefined}
      />
    </Screen>
  );
}
