import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/layout/EmptyState';

export function NoClasses({tribe}: {tribe: MyTribe | undefined}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const mine = tribe && hasAuthority(tribe, 'schedule') ? tribe : undefined;
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('none.title')}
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
