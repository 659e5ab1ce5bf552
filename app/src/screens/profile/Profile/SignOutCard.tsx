import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {useQueueItems} from '../../../services/queue/items';
import {signOut} from '../../../services/signIn';

export function SignOutCard(): ReactElement {
  const {t} = useTranslation(['accounts', 'leaving']);
  const navigation = useNavigation();
  const leave = useConfirmedWrite(() => signOut(), {
    question() {
      const {items} = useQueueItems.getState();
      const count = items.filter(({state}) => state === 'waiting').length;
      return {
        title: t('signOut.question'),
        message: count > 0 ? t('signOut.unsent', {count}) : t('signOut.hint'),
        confirmLabel: t('signOut.action'),
        destructive: false,
      };
    },
  });

  return (
    <Card>
      <Button
        variant="outline"
        icon="logout"
        label={t('signOut.action')}
        busy={leave.isPending}
        onPress={() => leave.ask()}
      />
      <Button
        variant="dangerText"
        label={t('leaving:account.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
