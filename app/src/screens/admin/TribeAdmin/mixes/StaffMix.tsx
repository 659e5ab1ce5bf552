import type {Mix} from '@group-fitness/domain/api/mixes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Card} from '../../../../components/layout/Card';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {deleteMix, setMixShared} from '../../../../services/mixes.api';
import {SavedSwitch} from '../../../../widgets/frame/SavedSwitch';
import {Playlist} from '../../../../widgets/mixes/Playlist';

export function StaffMix({
  mix,
  onEdit,
}: {
  mix: Mix;
  onEdit: () => void;
}): ReactElement {
  const {t} = useTranslation('mixes');

  const remove = useConfirmedWrite(deleteMix, {
    question: {
      title: t('deleteQuestion', {title: mix.title}),
      message: t('deleteHint'),
      confirmLabel: t('delete'),
    },
    onSuccess: () => showToast(t('deleted')),
  });

  return (
    <Card>
      <Playlist mix={mix} />
      <SavedSwitch
        label={t('shared')}
        value={mix.sharedAt !== null}
        save={shared => setMixShared(mix.id, shared)}
      />
      <ButtonRow>
        <Button
          size="small"
          variant="text"
          label={t('edit')}
          onPress={onEdit}
        />
        <Button
          size="small"
          variant="dangerText"
          label={t('delete')}
          busy={remove.isPending}
          onPress={() => remove.ask(mix.id)}
        />
      </ButtonRow>
    </Card>
  );
}
