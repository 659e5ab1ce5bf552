import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {ListRow} from '../../../../components/layout/ListRow';
import {usePagedRead} from '../../../../hooks/useRead';
import {requestsQuery} from '../../../../services/community.api';

export function RequestsRow({tribeId}: {tribeId: string}): ReactElement {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const {data} = usePagedRead(requestsQuery(tribeId));
  const count = data?.pages[0]?.openCount;

  return (
    <ListRow
      leading={
        <IconDisc
          icon="inbox-arrow-down-outline"
          tint={count ? 'warning' : 'info'}
        />
      }
      title={t('requests.title')}
      subtitle={count ? t('requests.open', {count}) : t('requests.hint')}
      onPress={() => navigation.navigate('Requests', {tribeId})}
    />
  );
}
