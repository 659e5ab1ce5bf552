import type {Message} from '@group-fitness/domain/api/community';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {reportMessage} from '../../services/moderation.api';
import {useBlock} from './useBlock';

export function ReportAndBlock({
  message: {id, fromUserId, fromName: name},
}: {
  message: Message;
}): ReactElement {
  const {t} = useTranslation('moderation');
  const report = useConfirmedWrite(reportMessage, {
    question: {
      title: t('reportQuestion'),
      message: t('reportHint'),
      confirmLabel: t('report'),
    },
    onSuccess: () => showToast(t('reported')),
  });
  const block = useBlock(name);

  return (
    <>
      <IconButton
        icon="flag-outline"
        color="muted"
        label={t('reportFrom', {name})}
        disabled={report.isPending}
        onPress={() => report.ask(id)}
      />
      <IconButton
        icon="account-cancel-outline"
        color="muted"
        label={t('blockName', {name})}
        disabled={block.isPending}
        onPress={() => block.ask(fromUserId)}
      />
    </>
  );
}
