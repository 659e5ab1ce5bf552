import {PHOTO_HOURS} from '@group-fitness/domain/photos';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useRead} from '../../../hooks/useRead';
import {classQuery} from '../../../services/classes.api';
import {audienceQuery} from '../../../services/photos.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {AlbumHead} from '../../../widgets/photos/AlbumHead';
import {Composer} from './Composer';

export function PostPhotoScreen({
  route,
}: StaticScreenProps<{classId: string}>): ReactElement {
  const {t} = useTranslation('photos');
  const {classId} = route.params;
  const frame = useFrame(t('post.title'));
  const sessionRead = useRead(classQuery(classId));
  const audienceRead = useRead({...audienceQuery(classId), staleTime: 0});

  const both = {
    data: sessionRead.data &&
      audienceRead.data && {session: sessionRead.data, ...audienceRead.data},
    error: sessionRead.error ?? audienceRead.error,
    refetch: () => Promise.all([sessionRead.refetch(), audienceRead.refetch()]),
  };

  return (
    <Screen key={classId} {...frame}>
      <Loaded card query={both}>
        {({session, audience, posted, prefersNoPhotos}) => (
          <>
            <Card>
              <AlbumHead album={{...session, audience}} />
              <Text variant="caption">
                {t('post.lifetime', {hours: PHOTO_HOURS})}
              </Text>
              {prefersNoPhotos.length > 0 && (
                <Banner
                  tint="warning"
                  icon="camera-off"
                  title={t('post.unwilling', {count: prefersNoPhotos.length})}
                  message={prefersNoPhotos.join(', ')}
                />
              )}
            </Card>
            <Composer session={session} posted={posted} onDone={frame.onBack} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
