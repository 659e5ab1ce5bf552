import type {Me} from '@group-fitness/domain/api/accounts';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/basics/IconDisc';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/layout/ListRow';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useWrite} from '../../hooks/useWrite';
import {endMembership} from '../../services/tribes.api';

export function ApplicationRow({
  membershipId,
  tribeName: name,
  status,
}: Me['applications'][number]): ReactElement {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const dismiss = useWrite(endMembership);
  const withdraw = useConfirmedWrite(endMembership, {
    question: {
      title: t('application.withdrawQuestion', {name}),
      message: t('application.withdrawHint'),
      confirmLabel: t('application.withdraw'),
    },
  });
  const pending = status === 'pending';

  return (
    <ListRow
      leading={
        <IconDisc
          icon={pending ? 'timer-sand' : 'account-cancel-outline'}
          tint={pending ? 'warning' : 'neutral'}
        />
      }
      title={name}
      subtitle={t(`application.${status}`)}
      trailing={
        pending ? (
          <Button
            size="small"
            variant="text"
            label={t('application.withdraw')}
            aria-label={t('application.withdrawFrom', {name})}
            busy={withdraw.isPending}
            onPress={() => withdraw.ask(membershipId)}
          />
        ) : (
          <>
            <Button
              size="small"
              variant="outline"
              label={t('application.again')}
              aria-label={t('application.againTo', {name})}
              onPress={() => navigation.navigate('JoinTribe')}
            />
            <IconButton
              icon="close"
              color="muted"
              label={t('application.dismiss', {name})}
              disabled={dismiss.isPending}
              onPress={() => dismiss.mutate(membershipId)}
            />
          </>
        )
      }
    />
  );
}
