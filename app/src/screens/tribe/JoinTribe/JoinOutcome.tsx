import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/layout/EmptyState';
import {showToast} from '../../../components/overlays/toast';
import {useMe, useTribe} from '../../../hooks/useMe';
import {useOpenTab} from '../../../hooks/useOpenTab';
import type {Reply} from '../../../services/http';
import {bringTribeIntoView} from '../../../widgets/tribes/bringTribeIntoView';

interface Props {
  membership: Reply<'POST /tribes/join'>;
}

/** "Waiting for approval", which gives way to the tribe the moment the person is in. */
export function JoinOutcome({
  membership: {id, tribeId, tribeName: name},
}: Props): ReactElement {
  const {t} = useTranslation('tribes');
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const role = useTribe(tribeId)?.role;
  const rejected = useMe().applications.some(
    ({membershipId, status}) => membershipId === id && status === 'rejected',
  );
  useEffect(() => {
    if (!role || !isFocused) return;
    bringTribeIntoView(tribeId);
    showToast(
      t(role === 'coinstructor' ? 'join.joinedStaff' : 'join.joined', {name}),
    );
    openTab('Today');
  }, [role, isFocused, name, openTab, t, tribeId]);

  return (
    <EmptyState
      icon={rejected ? 'account-cancel-outline' : 'timer-sand'}
      tint={rejected ? 'neutral' : 'warning'}
      title={t(rejected ? 'application.rejected' : 'application.pending')}
      message={t(rejected ? 'join.rejectedHint' : 'join.pendingHint', {name})}
      action={{
        label: t('join.done'),
        variant: 'outline',
        onPress: () => openTab('Today'),
      }}
    />
  );
}
