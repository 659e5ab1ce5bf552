import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import type {PickedPhoto} from '../../../device/photoPicker';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {useMe} from '../../../hooks/useMe';
import {useWrite} from '../../../hooks/useWrite';
import {removeAvatar, setAvatar} from '../../../services/publicProfile.api';
import {MyAvatar} from '../../../widgets/account/MyAvatar';
import {usePhotoPicker} from '../../../widgets/photos/usePhotoPicker';

export function AvatarCard(): ReactElement {
  const {t} = useTranslation('publicProfile');
  const {avatarId} = useMe();

  const upload = useWrite((photo: PickedPhoto) =>
    setAvatar(photo).finally(photo.discard),
  );
  const {pick, problem} = usePhotoPicker(
    1,
    ([photo]) => photo && upload.mutate(photo),
  );
  const remove = useConfirmedWrite(removeAvatar, {
    question: {
      title: t('edit.removeQuestion'),
      confirmLabel: t('edit.removePhoto'),
    },
  });

  return (
    <Card>
      <Stack centered>
        <MyAvatar size={112} />
        <Text variant="caption" centered>
          {t('edit.photoHint')}
        </Text>
      </Stack>
      {problem}
      <Button
        variant="outline"
        icon="camera"
        label={t('edit.choosePhoto')}
        busy={upload.isPending}
        onPress={() => pick('library')}
      />
      {avatarId !== null && (
        <Button
          variant="dangerText"
          label={t('edit.removePhoto')}
          busy={remove.isPending}
          onPress={() => remove.ask()}
        />
      )}
    </Card>
  );
}
