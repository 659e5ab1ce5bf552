import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {usePagedRead} from '../../../hooks/useRead';
import {myFeesQuery} from '../../../services/fees.api';
import {itemsOf} from '../../../services/reads';
import {dateLabel} from '../../../utils/format';
import {FeeRow} from '../../../widgets/fees/FeeRow';
import {useFrame} from '../../../widgets/frame/useFrame';

export function MyFeesScreen(): ReactElement {
  const {t} = useTranslation('fees');
  const query = usePagedRead(myFeesQuery);

  return (
    <ListScreen
      {...useFrame(t('mine'))}
      query={query}
      items={itemsOf(query.data)}
      keyOf={fee => fee.id}
      sectionOf={fee => dateLabel(fee.period, 'month')}
      renderItem={fee => (
        <FeeRow
          fee={fee}
          leading={<Avatar name={fee.tribeName} />}
          title={fee.tribeName}
        />
      )}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('mineEmpty')}
          message={t('mineEmptyHint')}
        />
      }
    />
  );
}
