import type {Fee} from '@group-fitness/domain/api/fees';
import {namesakeTags} from '@group-fitness/domain/namesakes';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../../components/basics/Avatar';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {Button} from '../../../../components/controls/Button';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {SearchField} from '../../../../components/controls/SearchField';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {ListScreen} from '../../../../components/layout/ListScreen';
import {feesQuery} from '../../../../services/fees.api';
import {itemsOf} from '../../../../services/reads';
import {dateLabel} from '../../../../utils/format';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {EditFeeSheet} from '../../../../widgets/fees/EditFeeSheet';
import {
  DeleteFeeButton,
  MarkPaidButton,
} from '../../../../widgets/fees/feeButtons';
import {payerName} from '../../../../widgets/fees/feeForm';
import {FeeRow} from '../../../../widgets/fees/FeeRow';
import {NewFeeSheet} from '../../../../widgets/fees/NewFeeSheet';
import {useSearchedList} from '../../../../widgets/members/useSearchedList';

const FILTERS = ['all', 'overdue', 'pending', 'paid'] as const;

export function FeesTab({
  tribe,
  frame,
  readOnly,
  filter: opensOn,
}: AdminTabProps): ReactElement {
  const {t} = useTranslation(['fees', 'common']);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(
    opensOn === 'overdue' ? opensOn : 'all',
  );
  const [editing, setEditing] = useState<{fee?: Fee; like?: Fee}>();
  const {
    query,
    items: fees,
    search,
    field,
  } = useSearchedList(search =>
    feesQuery(tribe.id, {
      status: filter === 'all' ? undefined : filter,
      search,
    }),
  );
  const tags = useMemo(
    () => namesakeTags(itemsOf(query.data) ?? []),
    [query.data],
  );
  const close = (): void => setEditing(undefined);
  const action = (fee: Fee): ReactNode =>
    readOnly ? (
      <DeleteFeeButton fee={fee} size="small" />
    ) : (
      fee.status !== 'paid' && <MarkPaidButton fee={fee} />
    );

  return (
    <>
      <ListScreen
        {...frame}
        above={
          <Card title={t('title')} subtitle={t('hint')}>
            {!readOnly && (
              <Button
                icon="plus"
                label={t('record')}
                onPress={() => setEditing({like: fees?.[0]})}
              />
            )}
            <SearchField label={t('search')} {...field} />
            <ChoiceGroup
              label={t('show')}
              options={FILTERS.map(value => ({
                value,
                label: value === 'all' ? t('all') : t(`statuses.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Card>
        }
        query={query}
        items={fees}
        keyOf={fee => fee.id}
        sectionOf={fee => dateLabel(fee.period, 'month')}
        renderItem={fee => (
          <FeeRow
            fee={fee}
            title={payerName(fee)}
            tag={tags.get(fee.userId)}
            leading={
              fee.userId ? (
                <Avatar name={fee.name} />
              ) : (
                <IconDisc icon="account-off-outline" tint="neutral" />
              )
            }
            trailing={action(fee)}
            onPress={readOnly ? undefined : () => setEditing({fee})}
          />
        )}
        empty={
          search ? (
            <EmptyState icon="magnify" title={t('common:noMatches')} />
          ) : (
            <EmptyState
              icon="receipt-text-outline"
              title={t(`empty.${filter}`)}
              message={
                readOnly || filter !== 'all' ? undefined : t('emptyHint')
              }
            />
          )
        }
      />
      {editing &&
        (editing.fee ? (
          <EditFeeSheet tribe={tribe} fee={editing.fee} onClose={close} />
        ) : (
          <NewFeeSheet tribe={tribe} like={editing.like} onClose={close} />
        ))}
    </>
  );
}
