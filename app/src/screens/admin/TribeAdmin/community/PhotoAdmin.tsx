import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {PHOTO_HOURS, POSTING_HOURS} from '@group-fitness/domain/photos';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/layout/Card';
import {Divider} from '../../../../components/layout/Divider';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {useRead} from '../../../../hooks/useRead';
import {staffAlbumsQuery} from '../../../../services/photos.api';
import {reportedFirst} from '../../../../widgets/photos/reportedFirst';
import {StaffAlbumSection} from '../../../../widgets/photos/StaffAlbumSection';

interface Props {
  tribe: MyTribe;
  readOnly: boolean;
}

/** Recent classes, to post to, and their photos, to delete or decide on. */
export function PhotoAdmin({tribe, readOnly}: Props): ReactElement {
  const {t} = useTranslation('photos');
  // The list also changes as classes start, and may be opened just after one has.
  const query = useRead({...staffAlbumsQuery(tribe.id), staleTime: 0});

  return (
    <Card
      title={t('admin.title')}
      subtitle={t('admin.subtitle', {hours: PHOTO_HOURS})}>
      <Loaded query={query} rows={2}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="camera-outline"
              title={t('admin.empty')}
              message={t('admin.emptyHint', {hours: POSTING_HOURS})}
            />
          ) : (
            reportedFirst(items, ({photos}) =>
              photos.some(({report}) => report),
            ).map(album => (
              <Fragment key={album.classId}>
                <Divider />
                <StaffAlbumSection album={album} readOnly={readOnly} />
              </Fragment>
            ))
          )
        }
      </Loaded>
    </Card>
  );
}
