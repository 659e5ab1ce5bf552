import type {StaffPhoto} from '@group-fitness/domain/api/photos';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Banner} from '../../components/layout/Banner';
import {ListRow} from '../../components/layout/ListRow';
import {showToast} from '../../components/overlays/toast';
import {useWrite} from '../../hooks/useWrite';
import {showPhotoAgain} from '../../services/photos.api';
import {useTimeLeft} from './expiry';
import {LockedTile, PhotoTile} from './PhotoTile';

interface Props {
  photo: StaffPhoto;
  tribeId: string;
  label: string;
  deleteLabel: string;
  /** Left out for staff who did not attend. */
  onOpen?: () => void;
  onDelete: () => unknown;
}

export function StaffPhotoRow({
  photo,
  tribeId,
  label,
  deleteLabel,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const timeLeft = useTimeLeft(photo);
  const showAgain = useWrite(() => showPhotoAgain(tribeId, photo.id), {
    onSuccess: () => showToast(t('admin.shownAgain')),
  });
  const {report} = photo;

  return (
    <>
      <ListRow
        leading={
          onOpen ? (
            <PhotoTile
              photoId={photo.id}
              staffOf={tribeId}
              label={label}
              onOpen={onOpen}
              style={styles.tile}
            />
          ) : (
            <LockedTile style={styles.tile} />
          )
        }
        title={label}
        subtitle={timeLeft}
        trailing={
          <IconButton
            icon="delete-outline"
            color="danger"
            label={deleteLabel}
            onPress={onDelete}
          />
        }
      />
      {report && (
        <Banner
          tint="danger"
          icon="flag"
          title={
            report.byName
              ? t('admin.reportedBy', {name: report.byName})
              : t('admin.reported')
          }
          message={t('admin.hidden')}
          action={{
            label: t('admin.showAgain'),
            onPress: () => showAgain.mutate(),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({tile: {width: 72, height: 54}});
