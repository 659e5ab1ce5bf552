import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Card} from '../../../../components/layout/Card';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {replaceInviteCode} from '../../../../services/members.api';
import {CodePanel} from '../../../../widgets/members/CodePanel';
import {useInvitation} from '../../../../widgets/members/useInvitation';
import {QrSheet} from './QrSheet';

interface Props {
  tribe: MyTribe;
  code: string;
}

export function InviteCard({tribe, code}: Props): ReactElement {
  const {t} = useTranslation('members');
  const [showsQr, setShowsQr] = useState(false);
  const {link, send} = useInvitation(code);
  const replace = useConfirmedWrite(replaceInviteCode, {
    question: {
      title: t('invite.replaceQuestion'),
      message: t('invite.replaceHint'),
      confirmLabel: t('invite.replaceConfirm'),
    },
    onSuccess: () => showToast(t('invite.replaced')),
  });

  return (
    <Card
      title={t('invite.title')}
      action={
        <Button
          size="small"
          variant="text"
          label={t('invite.replace')}
          busy={replace.isPending}
          onPress={() => replace.ask(tribe.id)}
        />
      }>
      <CodePanel code={code} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="qrcode"
          label={t('invite.qr')}
          disabled={!link}
          onPress={() => setShowsQr(true)}
        />
        <Button
          icon="share-variant"
          label={t('invite.share')}
          onPress={() => send(t('invite.message', {tribe: tribe.name, code}))}
        />
      </ButtonRow>
      {showsQr && link && (
        <QrSheet
          tribe={tribe}
          code={code}
          link={link}
          onClose={() => setShowsQr(false)}
        />
      )}
    </Card>
  );
}
