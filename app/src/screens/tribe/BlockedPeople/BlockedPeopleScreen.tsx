import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {Button} from '../../../components/controls/Button';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListRow} from '../../../components/layout/ListRow';
import {ListScreen} from '../../../components/layout/ListScreen';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {blocksQuery, unblockPerson} from '../../../services/moderation.api';
import {useFrame} from '../../../widgets/frame/useFrame';

export function BlockedPeopleScreen(): ReactElement {
  const {t} = useTranslation('moderation');

  const blocks = useRead(blocksQuery);
  const unblock = useWrite(unblockPerson);

  return (
    <ListScreen
      {...useFrame(t('blockedPeople'))}
      query={blocks}
      items={blocks.data?.items}
      keyOf={person => person.userId}
      renderItem={({userId, name}) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          trailing={
            <Button
              size="small"
              variant="outline"
              label={t('unblock')}
              aria-label={t('unblockName', {name})}
              busy={unblock.isPending && unblock.variables === userId}
              onPress={() => unblock.mutate(userId)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="shield-account-outline"
          title={t('nobody')}
          message={t('nobodyHint')}
        />
      }
    />
  );
}
