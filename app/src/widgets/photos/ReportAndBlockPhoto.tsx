import type {Photo} from '@group-fitness/domain/api/photos';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useMe} from '../../hooks/useMe';
import {reportPhoto} from '../../services/photos.api';
import {useBlock} from '../messages/useBlock';
import {ViewerButton} from './ViewerButton';

export function ReportAndBlockPhoto({photo}: {photo: Photo}): ReactElement {
  const {t} = useTranslation(['photos', 'moderation']);
  const me = useMe();
  const report = useConfirmedWrite(reportPhoto, {
    question: {
      title: t('report.question'),
      message: t('report.hint'),
      confirmLabel: t('report.confirm'),
    },
    onSuccess: () => showToast(t('report.done')),
  });
  const block = useBlock();

  return (
    <>
      <ViewerButton
        label={t('report.action')}
        busy={report.isPending}
        onPress={() => report.ask(photo.id)}
      />
      {photo.postedBy !== me.id && (
        <ViewerButton
          label={t('moderation:blockSender')}
          busy={block.isPending}
          onPress={() => block.ask(photo.postedBy)}
        />
      )}
    </>
  );
}
