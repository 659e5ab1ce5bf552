import type {ReactElement} from 'react';
import {Avatar} from '../../components/basics/Avatar';
import {useImageUri} from '../../hooks/useImageUri';
import {useMe} from '../../hooks/useMe';
import {useRead} from '../../hooks/useRead';
import {imageQuery} from '../../services/publicProfile.api';

export function MyAvatar({size}: {size: number}): ReactElement {
  const {name, avatarId} = useMe();
  const {data} = useRead({
    ...imageQuery('GET /me/avatar', avatarId ?? ''),
    enabled: avatarId !== null,
  });
  return (
    <Avatar name={name} size={size} uri={useImageUri(data, 'image/jpeg')} />
  );
}
