import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {useMe, useSelectedTribe} from '../../../hooks/useMe';
import {dotted} from '../../../utils/format';

/** The way into Tribe admin. It draws nothing for a student. */
export function AdminEntryCard(): ReactElement | null {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const {tribes} = useMe();
  const selected = useSelectedTribe();
  const managed = (selected ? [selected] : tribes).filter(tribe =>
    hasAuthority(tribe, 'staff'),
  );
  if (managed.length === 0) return null;

  return (
    <Card>
      <Rows>
        {managed.map(({id, name, pendingCount}) => (
          <ListRow
            key={id}
            leading={
              <IconDisc
                icon="clipboard-account-outline"
                tint={pendingCount ? 'warning' : 'info'}
              />
            }
            title={t('admin.title')}
            subtitle={dotted(
              name,
              !!pendingCount && t('admin.pending', {count: pendingCount}),
            )}
            onPress={() =>
              navigation.navigate(
                'TribeAdmin',
                pendingCount ? {tribeId: id, tab: 'members'} : {tribeId: id},
              )
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
