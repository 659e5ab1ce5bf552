import type {MyPublicProfile} from '@group-fitness/domain/api/publicProfile';
import type {ProfileSwitches} from '@group-fitness/domain/publicProfile';
import {newId} from '../device/newId';
import type {PickedPhoto} from '../device/photoPicker';
import {read, type Read} from './reads';
import {request} from './request';

export const publicProfileQuery = read('GET /me/public-profile', {saved: true});
export const previewQuery = read('GET /me/public-profile/preview');

/** Fetched once for each `version` of the image. */
export function imageQuery(
  route: 'GET /me/avatar' | 'GET /me/public-profile/picture',
  version: string,
): Read<ArrayBuffer> {
  const key = [route, {}, {version}] as const;
  return {
    queryKey: key as Read<ArrayBuffer>['queryKey'] & typeof key,
    queryFn: () => request(route, {responseType: 'arraybuffer'}),
    staleTime: ({state}) => (state.data ? 'static' : 0),
  };
}

export function changeSwitches(
  body: Partial<ProfileSwitches>,
): Promise<MyPublicProfile> {
  return request('PATCH /me/public-profile', {body});
}

export function replaceLink(): Promise<MyPublicProfile> {
  return request('POST /me/public-profile/link', {id: newId()});
}

export function refreshFigures(): Promise<void> {
  return request('POST /me/public-profile/refresh');
}

export function fetchPicture(): Promise<ArrayBuffer> {
  return request('GET /me/public-profile/picture', {
    responseType: 'arraybuffer',
  });
}

export function setAvatar(photo: PickedPhoto): Promise<unknown> {
  const form = new FormData();
  photo.appendTo(form, 'photo');
  return request('PUT /me/avatar', {form});
}

export function removeAvatar(): Promise<void> {
  return request('DELETE /me/avatar');
}
