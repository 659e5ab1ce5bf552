import type {Mix} from '@group-fitness/domain/api/mixes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {showToast} from '../../components/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useWrite} from '../../hooks/useWrite';
import {deleteMix, setMixShared} from '../../services/mixes.api';
import {Playlist} from './Playlist';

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
