import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {ListScreen} from '../../../../components/layout/ListScreen';
import {usePagedRead} from '../../../../hooks/useRead';
import {mixesQuery} from '../../../../services/mixes.api';
import {itemsOf} from '../../../../services/reads';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {StaffMix} from './StaffMix';

export function MixesTab({
  tribe: {id: tribeId},
  frame,
}: AdminTabProps): ReactElement {
  const {t} = useTranslation('mixes');
  const navigation = useNavigation();
  const mixes = usePagedRead(mixesQuery(tribeId));

  return (
    <ListScreen
      {...frame}
      separateCards
      query={mixes}
      items={itemsOf(mixes.data)}
      keyOf={mix => mix.id}
      above={
        <Card title={t('heading')} subtitle={t('hint')}>
          <Button
            icon="plus"
            label={t('new')}
            onPress={() => navigation.navigate('EditMix', {tribeId})}
          />
        </Card>
      }
      renderItem={mix => (
        <StaffMix
          mix={mix}
          onEdit={() =>
            navigation.navigate('EditMix', {tribeId, mixId: mix.id})
          }
        />
      )}
      empty={
        <EmptyState
          icon="playlist-music"
          title={t('empty')}
          message={t('emptyHint')}
        />
      }
    />
  );
}
