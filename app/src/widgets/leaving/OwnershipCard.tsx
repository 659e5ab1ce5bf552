import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {leaveWithoutAsking} from '../../components/overlays/discard';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useOpenTab} from '../../hooks/useOpenTab';
import {deleteTribe} from '../../services/leaving.api';
import {TransferControls} from './TransferControls';

interface Props {
  tribe: MyTribe;
  /** One of several cards: it names its tribe, and the screen stays when the tribe goes. */
  listed?: boolean;
}

export function OwnershipCard({tribe, listed}: Props): ReactElement {
  const {t} = useTranslation('leaving');
  const openTab = useOpenTab();
  const named = {tribe: tribe.name};
  const remove = useConfirmedWrite(deleteTribe, {
    question: {
      title: t('tribe.question', named),
      message: t('tribe.hint'),
      confirmLabel: t('tribe.confirm'),
    },
    onSuccess() {
      showToast(t('tribe.deleted', named));
      if (!listed) leaveWithoutAsking(() => openTab('Profile'));
    },
  });

  return (
    <Card title={listed ? tribe.name : t('ownership')}>
      <TransferControls tribe={tribe} />
      <Button
        variant="dangerText"
        label={t('tribe.action')}
        busy={remove.isPending}
        onPress={() => remove.ask(tribe.id)}
      />
    </Card>
  );
}
