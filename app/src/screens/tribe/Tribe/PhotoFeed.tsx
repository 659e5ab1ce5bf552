import {featureAccess} from '@group-fitness/domain/plans';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {useMe} from '../../../hooks/useMe';
import {useRead} from '../../../hooks/useRead';
import {myAlbumsQuery} from '../../../services/photos.api';
import {AlbumCard} from '../../../widgets/photos/AlbumCard';

/** A card for each class whose photos I can see, in one tribe or in all. */
export function PhotoFeed({tribeId}: {tribeId?: string}): ReactNode {
  const {t} = useTranslation(['photos', 'common']);
  const tribes = useMe().tribes.filter(({id}) => !tribeId || id === tribeId);
  const {data, isError, refetch} = useRead(myAlbumsQuery);

  if (
    !data &&
    isError &&
    tribes.some(tribe => featureAccess(tribe, 'photos') === 'full')
  )
    return (
      <Banner
        icon="image-off"
        message={t('feedFailed')}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    );
  return data?.items
    .filter(album => tribes.some(({id}) => id === album.tribeId))
    .map(album => <AlbumCard key={album.classId} album={album} />);
}
