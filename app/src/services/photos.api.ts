// Nothing here is `saved`: neither a photo nor the fact that it exists reaches the disk.
import type {PhotoSize} from '@group-fitness/domain/photos';
import type {PickedPhoto} from '../device/photoPicker';
import type {Reply} from './http';
import {read, type Read} from './reads';
import {request} from './request';

export const myAlbumsQuery = read('GET /me/photos');

export function staffAlbumsQuery(
  id: string,
): Read<Reply<'GET /tribes/:id/photos'>> {
  return read('GET /tribes/:id/photos', {params: {id}});
}

export function audienceQuery(
  id: string,
): Read<Reply<'GET /classes/:id/photo-audience'>> {
  return read('GET /classes/:id/photo-audience', {params: {id}});
}

export interface PhotoAddress {
  photoId: string;
  /** Reads it as staff of this tribe, who can look at a reported photo. */
  staffOf?: string;
}

/** Fetched once, and forgotten as soon as nothing draws it. */
export function photoBytesQuery(
  {photoId, staffOf}: PhotoAddress,
  size: PhotoSize,
): Read<ArrayBuffer> {
  const asFile = {query: {size}, responseType: 'arraybuffer'} as const;
  return {
    ...read('GET /photos/:id', {params: {id: photoId}, query: {size}}),
    queryFn: ({signal}) =>
      staffOf
        ? request('GET /tribes/:id/photos/:photoId', {
            params: {id: staffOf, photoId},
            signal,
            ...asFile,
          })
        : request('GET /photos/:id', {
            params: {id: photoId},
            signal,
            ...asFile,
          }),
    staleTime: ({state}) => (state.data ? 'static' : 0),
    gcTime: 0,
  };
}

/** Sending the same `id` again makes no second photo. */
export function postPhoto(
  classId: string,
  {id, photo}: {id: string; photo: PickedPhoto},
  onProgress: (fraction: number) => void,
): Promise<Reply<'POST /classes/:id/photos'>> {
  const form = new FormData();
  photo.appendTo(form, 'photo');
  return request('POST /classes/:id/photos', {
    params: {id: classId},
    query: {id},
    form,
    onProgress,
  });
}

export function reportPhoto(id: string): Promise<void> {
  return request('POST /photos/:id/report', {params: {id}});
}

export function deletePhoto(id: string, photoId: string): Promise<void> {
  return request('DELETE /tribes/:id/photos/:photoId', {params: {id, photoId}});
}

export function showPhotoAgain(id: string, photoId: string): Promise<void> {
  return request('DELETE /tribes/:id/photos/:photoId/report', {
    params: {id, photoId},
  });
}
