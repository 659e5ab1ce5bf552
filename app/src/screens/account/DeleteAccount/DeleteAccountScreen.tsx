import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {useMe} from '../../../hooks/useMe';
import {deleteAccount} from '../../../services/leaving.api';
import {forgetAccount} from '../../../services/signIn';
import {useFrame} from '../../../widgets/frame/useFrame';
import {OwnershipCard} from '../../../widgets/leaving/OwnershipCard';
import {useDownload} from '../../../widgets/leaving/useDownload';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('leaving');
  const {id, tribes} = useMe();
  const owned = tribes.filter(({role}) => role === 'owner');
  const download = useDownload();
  const remove = useConfirmedWrite(deleteAccount, {
    question: {
      title: t('account.question'),
      message: t('account.title'),
      confirmLabel: t('account.confirm'),
    },
    async onSuccess() {
      await forgetAccount(id);
      showToast(t('account.deleted'));
    },
  });

  return (
    <Screen {...useFrame(t('account.action'))}>
      <Card title={t('account.title')}>
        <Text>{t('account.hint')}</Text>
        <Text>{t('account.subscription')}</Text>
        <Button
          variant="outline"
          icon="download"
          label={t('download.action')}
          busy={download.busy}
          onPress={download.start}
        />
        {owned.length > 0 ? (
          <Banner tint="warning" message={t('account.owned')} />
        ) : (
          <Button
            variant="danger"
            label={t('account.mine')}
            busy={remove.isPending}
            onPress={() => remove.ask()}
          />
        )}
      </Card>
      {owned.map(tribe => (
        <OwnershipCard key={tribe.id} tribe={tribe} listed />
      ))}
    </Screen>
  );
}
