import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

interface Link {
  label: string;
  onPress: () => void;
}

/** The usual ways on from a dead end. Each is undefined for staff who cannot take it. */
export function useAdminLinks(tribe: MyTribe): {
  plans?: Link;
  schedule?: Link;
} {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  return {
    ...(tribe.role === 'owner' && {
      plans: {label: t('seePlans'), onPress: () => navigation.navigate('Plan')},
    }),
    ...(hasAuthority(tribe, 'schedule') &&
      !tribe.frozen && {
        schedule: {
          label: t('admin.openSchedule'),
          onPress: () =>
            navigation.navigate('TribeAdmin', {
              tribeId: tribe.id,
              tab: 'schedule',
            }),
        },
      }),
  };
}
