import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRead} from '../../../hooks/useRead';
import {myAlbumsQuery} from '../../../services/photos.api';
import {SubjectScreen} from '../../../widgets/frame/SubjectScreen';
import {AlbumCard} from '../../../widgets/photos/AlbumCard';

export function AlbumScreen({
  route: {params},
}: StaticScreenProps<{classId: string}>): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <SubjectScreen title={t('subjects.album')} query={useRead(myAlbumsQuery)}>
      {({items}) => {
        const album = items.find(({classId}) => classId === params.classId);
        return album && <AlbumCard album={album} />;
      }}
    </SubjectScreen>
  );
}
