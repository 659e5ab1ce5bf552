import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {useImageUri} from '../../hooks/useImageUri';
import {useMe} from '../../hooks/useMe';
import {imageQuery} from '../../services/publicProfile.api';

export function MyAvatar({size}: {size: number}): ReactElement {
  const {name, avatarId} = useMe();
  const {data} = useQuery({
    ...imageQuery('GET /me/avatar', avatarId ?? ''),
    enabled: avatarId !== null,
  });
  return (
    <Avatar name={name} size={size} uri={useImageUri(data, 'image/jpeg')} />
  );
}
