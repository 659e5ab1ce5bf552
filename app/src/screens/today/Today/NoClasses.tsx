import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/layout/EmptyState';

interface Props {
  tribe: MyTribe | undefined;
  /** There are classes, and they are all shown above. */
  others: boolean;
}

export function NoClasses({tribe, others}: Props): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const mine = tribe && hasAuthority(tribe, 'schedule') ? tribe : undefined;
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(others ? 'none.noOthers' : 'none.title')}
      message={t(mine ? 'none.staff' : 'none.student')}
      action={
        mine && {
          label: t('none.add'),
          onPress: () =>
            navigation.navigate('TribeAdmin', {
              tribeId: mine.id,
              tab: 'schedule',
            }),
        }
      }
    />
  );
}
