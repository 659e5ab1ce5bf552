import {ABSENCE_DAYS} from '@group-fitness/domain/attendance';
import {namesakeTags} from '@group-fitness/domain/namesakes';
import {planIncludes} from '@group-fitness/domain/plans';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../components/basics/Badge';
import {Stack} from '../../../../components/basics/Stack';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {IconButton} from '../../../../components/controls/IconButton';
import {SearchField} from '../../../../components/controls/SearchField';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {ListScreen} from '../../../../components/layout/ListScreen';
import {SectionTitle} from '../../../../components/layout/SectionTitle';
import {membersQuery} from '../../../../services/members.api';
import {itemsOf} from '../../../../services/reads';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {useAdminLinks} from '../../../../widgets/admin/useAdminLinks';
import {MemberRow} from '../../../../widgets/members/MemberRow';
import {useSearchedList} from '../../../../widgets/members/useSearchedList';
import {InviteCard} from './InviteCard';
import {PendingCard} from './PendingCard';

const FILTERS = ['active', 'atRisk'] as const;

export function MembersTab({
  tribe,
  frame,
  filter: opensOn,
}: AdminTabProps): ReactElement {
  const {t} = useTranslation('members');
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<(typeof FILTERS)[number]>(
    opensOn === 'atRisk' ? opensOn : 'active',
  );
  const [inviteFirst, setInviteFirst] = useState(false);
  const waiting = tribe.pendingCount ?? 0;
  const {schedule} = useAdminLinks(tribe);
  const flagsRisk = planIncludes(tribe.plan, 'retention');
  const filter = flagsRisk ? chosen : 'active';

  const {query, items, search, field} = useSearchedList(search =>
    membersQuery(tribe.id, filter, search),
  );
  const tags = useMemo(
    () => namesakeTags(itemsOf(query.data) ?? []),
    [query.data],
  );
  const totals = query.data?.pages[0];
  const ownerAlone = totals?.activeCount === 1 && !field.value;
  const invite = tribe.inviteCode && !tribe.frozen && (
    <InviteCard tribe={tribe} code={tribe.inviteCode} />
  );
  // People come first, but the first of them to arrive must not move the code from under a class that is scanning it.
  if (!inviteFirst && query.isFetchedAfterMount && ownerAlone && waiting === 0)
    setInviteFirst(true);

  return (
    <ListScreen
      {...frame}
      query={query}
      items={ownerAlone ? [] : items}
      keyOf={member => member.id}
      renderItem={member => (
        <MemberRow
          member={member}
          tag={tags.get(member.userId)}
          zone={tribe.timezone}
          onPress={() =>
            navigation.navigate('MemberRecord', {
              tribeId: tribe.id,
              membershipId: member.id,
            })
          }
        />
      )}
      above={
        <>
          {inviteFirst && invite}
          {waiting > 0 && <PendingCard tribe={tribe} />}
        </>
      }
      below={!inviteFirst && !query.isPending && invite}
      listHeader={
        <>
          <SectionTitle
            title={t('list.title')}
            action={
              <Stack row gap="xs">
                {totals && (
                  <Badge
                    tint={
                      totals.activeCount < totals.memberLimit
                        ? 'neutral'
                        : 'warning'
                    }
                    label={t('list.count', {
                      active: totals.activeCount,
                      limit: totals.memberLimit,
                    })}
                  />
                )}
                {!!invite && !inviteFirst && (
                  <IconButton
                    filled
                    icon="account-plus-outline"
                    label={t('invite.open')}
                    onPress={() => setInviteFirst(true)}
                  />
                )}
              </Stack>
            }
          />
          {!ownerAlone && <SearchField label={t('list.search')} {...field} />}
          {!ownerAlone && flagsRisk && (
            <ChoiceGroup
              label={t('list.show')}
              options={FILTERS.map(value => ({
                value,
                label: t(`list.filters.${value}`),
              }))}
              value={filter}
              onChange={setChosen}
            />
          )}
        </>
      }
      empty={
        ownerAlone ? (
          <EmptyState
            icon="account-group-outline"
            title={t('list.noStudents')}
            message={tribe.frozen ? undefined : t('list.noStudentsHint')}
            action={schedule && {...schedule, variant: 'outline'}}
          />
        ) : filter === 'atRisk' && !search ? (
          <EmptyState
            icon="account-heart-outline"
            tint="success"
            title={t('list.noneAtRisk')}
            message={t('list.atRiskHint', {days: ABSENCE_DAYS})}
          />
        ) : (
          <EmptyState
            icon="account-search-outline"
            title={t('list.noMatch')}
            message={t('list.noMatchHint')}
          />
        )
      }
    />
  );
}
