import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {namesakeTags} from '@group-fitness/domain/namesakes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Card} from '../../../../components/layout/Card';
import {Loaded} from '../../../../components/layout/Loaded';
import {Rows} from '../../../../components/layout/Rows';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {useRead} from '../../../../hooks/useRead';
import {applicantsQuery, approveAll} from '../../../../services/members.api';
import {PendingRow} from './PendingRow';

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 20;

export function PendingCard({tribe}: {tribe: MyTribe}): ReactElement {
  const {t} = useTranslation('members');
  const query = useRead(applicantsQuery(tribe.id));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const waiting = query.data?.items ?? [];
  const tags = namesakeTags(waiting);
  // It names them, so that nobody who asks while the question is open gets in unseen.
  const letIn = useConfirmedWrite(
    (ids: string[]) => approveAll(tribe.id, ids),
    {
      question: ids => ({
        title: t('pending.approveAllQuestion', {count: ids.length}),
        message: t('pending.approveAllHint'),
        confirmLabel: t('pending.approveAll'),
        destructive: false,
      }),
      onSuccess: ({approved, stillPending}) =>
        showToast(
          t('pending.allApproved', {total: approved}),
          stillPending > 0
            ? {
                kind: 'error',
                detail: t('pending.noRoom', {total: stillPending}),
              }
            : {},
        ),
    },
  );

  return (
    <Card title={t('pending.title', {total: tribe.pendingCount ?? 0})}>
      <Loaded query={query} rows={1}>
        {() => (
          <Rows>
            {waiting.slice(0, shown).map(member => (
              <PendingRow
                key={member.id}
                member={member}
                tag={tags.get(member.userId)}
                tribe={tribe}
              />
            ))}
          </Rows>
        )}
      </Loaded>
      {waiting.length > 1 && (
        <ButtonRow>
          {waiting.length > shown && (
            <Button
              variant="text"
              label={t('pending.more')}
              onPress={() => setShown(shown + SHOWN_NEXT)}
            />
          )}
          <Button
            variant="outline"
            icon="check-all"
            label={t('pending.approveAll')}
            disabled={tribe.frozen}
            busy={letIn.isPending}
            onPress={() => letIn.ask(waiting.map(({id}) => id))}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
