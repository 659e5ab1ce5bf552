import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {QrCode} from '../../../components/charts/QrCode';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {replaceLink} from '../../../services/publicProfile.api';
import {ShareLinkButton} from '../../../widgets/publicProfile/ShareLinkButton';
import {useProfileLink} from '../../../widgets/publicProfile/useProfileLink';

export function LinkCard({url}: {url: string}): ReactElement {
  const {t} = useTranslation('publicProfile');
  const {copy} = useProfileLink(url);
  const replace = useConfirmedWrite(replaceLink, {
    question: {
      title: t('replaceQuestion'),
      message: t('replaceHint'),
      confirmLabel: t('replace'),
    },
    onSuccess: () => showToast(t('replaced')),
  });

  return (
    <Card title={t('link')}>
      <Stack centered>
        <QrCode value={url} label={t('qr')} size={180} />
      </Stack>
      <Text variant="caption" centered selectable>
        {url}
      </Text>
      <ButtonRow>
        <Button variant="outline" label={t('copy')} onPress={copy} />
        <ShareLinkButton url={url} />
      </ButtonRow>
      <Button
        variant="dangerText"
        label={t('replace')}
        busy={replace.isPending}
        onPress={() => replace.ask()}
      />
    </Card>
  );
}
