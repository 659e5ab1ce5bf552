import type {StaffAlbum} from '@group-fitness/domain/api/photos';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {Button} from '../../components/controls/Button';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {deletePhoto} from '../../services/photos.api';
import {AlbumHead} from './AlbumHead';
import {useUnexpired} from './expiry';
import {PhotoViewer} from './PhotoViewer';
import {reportedFirst} from './reportedFirst';
import {StaffPhotoRow} from './StaffPhotoRow';
import {ViewerButton} from './ViewerButton';

interface Props {
  album: StaffAlbum;
  readOnly: boolean;
}

export function StaffAlbumSection({album, readOnly}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const {classId, tribeId, discipline} = album;
  const name = `${discipline}, ${times.dayAndTime(album.startsAt, album.timezone)}`;
  const photos = useUnexpired(album.photos);
  const [openId, setOpenId] = useState<string>();
  const remove = useConfirmedWrite((id: string) => deletePhoto(tribeId, id), {
    question: {
      title: t('admin.deleteQuestion'),
      message: t('admin.deleteHint'),
      confirmLabel: t('admin.deleteConfirm'),
    },
    onSuccess: () => showToast(t('admin.deleted')),
  });

  return (
    <Stack gap="sm">
      <AlbumHead album={album}>
        {album.canPost && !readOnly && (
          <Button
            size="small"
            variant="outline"
            label={t('admin.post')}
            aria-label={t('admin.postTo', {name})}
            onPress={() => navigation.navigate('PostPhoto', {classId})}
          />
        )}
      </AlbumHead>
      {!album.canSee && photos.length > 0 && (
        <Text variant="caption">{t('admin.notCheckedIn')}</Text>
      )}
      {reportedFirst([...photos.entries()], ([, {report}]) => !!report).map(
        ([index, photo]) => (
          <StaffPhotoRow
            key={photo.id}
            photo={photo}
            tribeId={tribeId}
            label={t('numbered', {number: index + 1, total: photos.length})}
            deleteLabel={t('admin.deleteOne', {number: index + 1, name})}
            onOpen={album.canSee ? () => setOpenId(photo.id) : undefined}
            onDelete={() => remove.ask(photo.id)}
          />
        ),
      )}
      <PhotoViewer
        title={discipline}
        photos={album.canSee ? photos : []}
        staffOf={tribeId}
        openId={openId}
        onShow={setOpenId}
        actionsFor={({id}) => (
          <ViewerButton
            icon="delete-outline"
            label={t('admin.delete')}
            busy={remove.isPending}
            onPress={() => remove.ask(id)}
          />
        )}
      />
    </Stack>
  );
}
