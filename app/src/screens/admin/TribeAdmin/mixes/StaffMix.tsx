import type {Mix} from '@group-fitness/domain/api/mixes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {SwitchRow} from '../../../../components/controls/SwitchRow';
import {Card} from '../../../../components/layout/Card';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {useWrite} from '../../../../hooks/useWrite';
import {deleteMix, setMixShared} from '../../../../services/mixes.api';
import {Playlist} from '../../../../widgets/mixes/Playlist';

export function StaffMix({
  mix,
  onEdit,
}: {
  mix: Mix;
  onEdit: () => void;
}): ReactElement {
  const {t} = useTranslation('mixes');
  const sharing = useWrite((shared: boolean) => setMixShared(mix.id, shared));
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
      <SwitchRow
        label={t('shared')}
        value={sharing.isPending ? sharing.variables : mix.sharedAt !== null}
        onChange={sharing.mutate}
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
