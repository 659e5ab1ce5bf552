import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {useTribe} from '../../../hooks/useMe';
import {usePagedRead} from '../../../hooks/useRead';
import {deletePoll, pollsQuery} from '../../../services/community.api';
import {itemsOf} from '../../../services/reads';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {useFrame} from '../../../widgets/frame/useFrame';
import {PollBallot} from '../../../widgets/polls/PollBallot';

export function PollsScreen({
  route,
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {tribeId} = route.params;
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const tribe = useTribe(tribeId);
  const polls = usePagedRead(pollsQuery(tribeId));
  const remove = useConfirmedWrite(deletePoll, {
    question: {
      title: t('polls.deleteQuestion'),
      message: t('polls.deleteHint'),
      confirmLabel: t('polls.delete'),
    },
    onSuccess: () => showToast(t('polls.deleted')),
  });

  return (
    <ListScreen
      {...useFrame(t('polls.title'))}
      separateCards
      query={polls}
      items={itemsOf(polls.data)}
      keyOf={poll => poll.id}
      above={
        tribe &&
        mayWriteIn(tribe, 'community') && (
          <Card>
            <Button
              icon="plus"
              label={t('polls.new')}
              onPress={() => navigation.navigate('NewPoll', {tribeId})}
            />
          </Card>
        )
      }
      renderItem={poll =>
        tribe && (
          <Card>
            <PollBallot poll={poll} tribe={tribe} />
            <Button
              size="small"
              variant="dangerText"
              label={t('polls.delete')}
              onPress={() => remove.ask(poll.id)}
            />
          </Card>
        )
      }
      empty={
        <EmptyState
          icon="poll"
          title={t('polls.empty')}
          message={t('polls.emptyHint')}
        />
      }
    />
  );
}
