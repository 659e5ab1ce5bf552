import {PHOTO_HOURS} from '@group-fitness/domain/photos';
import type {StaticScreenProps} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {classQuery} from '../../services/classes.api';
import {onLiveEvent} from '../../services/live/events';
import {audienceQuery} from '../../services/photos.api';
import {rereadSoon} from '../../services/reread';
import {useFrame} from '../frame/useFrame';
import {AlbumHead} from '../Photos/AlbumHead';
import {Composer} from './Composer';

export function PostPhotoScreen({
  route,
}: StaticScreenProps<{classId: string}>): ReactElement {
  const {t} = useTranslation('photos');
  const {classId} = route.params;
  const frame = useFrame(t('post.title'));
  const sessionRead = useQuery(classQuery(classId));
  const audienceRead = useQuery({...audienceQuery(classId), staleTime: 0});
  useEffect(
    () =>
      onLiveEvent(event => {
        if ('classId' in event && event.classId === classId)
          rereadSoon('GET /classes/:id/photo-audience');
      }),
    [classId],
  );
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
