import type {PhotoSize} from '@group-fitness/domain/photos';
import {useIsFocused} from '@react-navigation/native';
import {useImageUri} from '../../hooks/useImageUri';
import {useRead} from '../../hooks/useRead';
import {photoBytesQuery, type PhotoAddress} from '../../services/photos.api';

interface PhotoUri {
  uri: string | undefined;
  /** Given once the photo has failed to load. */
  retry: (() => unknown) | undefined;
}

export function usePhotoUri(address: PhotoAddress, size: PhotoSize): PhotoUri {
  // Fetching a photo makes the check-in final, so a tab in the background must not do it.
  const enabled = useIsFocused();
  const {data, isError, refetch} = useRead({
    ...photoBytesQuery(address, size),
    enabled,
  });

  return {
    uri: useImageUri(data, 'image/jpeg'),
    retry: isError ? () => refetch() : undefined,
  };
}
