import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {useMe} from '../../../hooks/useMe';
import {usePagedRead} from '../../../hooks/useRead';
import {messagesQuery} from '../../../services/community.api';
import {itemsOf} from '../../../services/reads';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MessageItem} from '../../../widgets/messages/MessageItem';
import {
  SendRequestButton,
  takingRequests,
} from '../../../widgets/messages/SendRequestButton';

export function MessagesScreen(): ReactElement {
  const {t} = useTranslation('community');
  const messages = usePagedRead(messagesQuery);
  const takers = takingRequests(useMe().tribes);

  return (
    <ListScreen
      {...useFrame(t('messages.title'))}
      separateCards
      query={messages}
      items={itemsOf(messages.data)}
      keyOf={message => message.id}
      above={
        takers.length > 0 && (
          <Card>
            <SendRequestButton to={takers} />
          </Card>
        )
      }
      renderItem={message => (
        <Card>
          <MessageItem message={message} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('messages.empty')}
          message={t('messages.emptyHint')}
        />
      }
    />
  );
}
