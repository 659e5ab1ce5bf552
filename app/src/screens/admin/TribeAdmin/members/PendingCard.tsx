import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Card} from '../../../../components/layout/Card';
import {Loaded} from '../../../../components/layout/Loaded';
import {Rows} from '../../../../components/layout/Rows';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {usePagedRead} from '../../../../hooks/useRead';
import {approveAll, membersQuery} from '../../../../services/members.api';
import {itemsOf} from '../../../../services/reads';
import {PendingRow} from './PendingRow';

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 20;

interface Props {
  tribe: MyTribe;
  count: number;
}

export function PendingCard({tribe, count}: Props): ReactElement {
  const {t} = useTranslation('members');
  const query = usePagedRead(membersQuery(tribe.id, 'pending'));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const waiting = itemsOf(query.data) ?? [];
  const showMore = (): void => {
    setShown(shown + SHOWN_NEXT);
    if (query.hasNextPage && waiting.length < shown + SHOWN_NEXT)
      void query.fetchNextPage();
  };
  const letIn = useConfirmedWrite(approveAll, {
    question: {
      title: t('pending.approveAllQuestion', {count}),
      message: t('pending.approveAllHint'),
      confirmLabel: t('pending.approveAll'),
      destructive: false,
    },
    onSuccess: ({approved, stillPending}) =>
      showToast(
        t('pending.allApproved', {total: approved}),
        stillPending > 0
          ? {kind: 'error', detail: t('pending.noRoom', {total: stillPending})}
          : {},
      ),
  });

  return (
    <Card title={t('pending.title', {total: count})}>
      <Loaded query={query} rows={1}>
        {() => (
          <Rows>
            {waiting.slice(0, shown).map(member => (
              <PendingRow key={member.id} member={member} tribe={tribe} />
            ))}
          </Rows>
        )}
      </Loaded>
      {waiting.length > 1 && (
        <ButtonRow>
          {count > shown && (
            <Button
              variant="text"
              label={t('pending.more')}
              onPress={showMore}
            />
          )}
          <Button
            variant="outline"
            icon="check-all"
            label={t('pending.approveAll')}
            disabled={tribe.frozen}
            busy={letIn.isPending}
            onPress={() => letIn.ask(tribe.id)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
