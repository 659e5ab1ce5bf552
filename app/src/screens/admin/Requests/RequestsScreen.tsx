import {featureAccess} from '@group-fitness/domain/plans';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {useTribe} from '../../../hooks/useMe';
import {usePagedRead} from '../../../hooks/useRead';
import {requestsQuery} from '../../../services/community.api';
import {itemsOf} from '../../../services/reads';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MessageItem} from '../../../widgets/messages/MessageItem';

export function RequestsScreen({
  route: {
    params: {tribeId},
  },
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {t} = useTranslation('community');
  const tribe = useTribe(tribeId);
  const requests = usePagedRead(requestsQuery(tribeId));
  const answerable = !!tribe && featureAccess(tribe, 'messages') === 'full';

  return (
    <ListScreen
      {...useFrame(t('requests.title'))}
      separateCards
      query={requests}
      items={itemsOf(requests.data)}
      keyOf={request => request.id}
      renderItem={request => (
        <Card>
          <MessageItem message={request} answerable={answerable} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('requests.empty')}
          message={t('requests.emptyHint')}
        />
      }
    />
  );
}
