import type {Photo} from '@group-fitness/domain/api/photos';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {useRead} from '../../../hooks/useRead';
import {staffAlbumsQuery} from '../../../services/photos.api';
import {SubjectScreen} from '../../../widgets/frame/SubjectScreen';
import {StaffAlbumSection} from '../../../widgets/photos/StaffAlbumSection';

export function ReportedPhotoScreen({
  route: {params},
}: StaticScreenProps<{tribeId: string; photoId: string}>): ReactElement {
  const {t} = useTranslation('inbox');
  const query = useRead(staffAlbumsQuery(params.tribeId));
  const isIt = ({id}: Photo): boolean => id === params.photoId;
  return (
    <SubjectScreen title={t('subjects.reportedPhoto')} query={query}>
      {({items}) => {
        const album = items.find(({photos}) => photos.some(isIt));
        return (
          album && (
            <Card>
              <StaffAlbumSection
                album={{...album, photos: album.photos.filter(isIt)}}
                readOnly
              />
            </Card>
          )
        );
      }}
    </SubjectScreen>
  );
}
