import {useEffect, useMemo} from 'react';
import {memoryImage} from '../device/memoryImage';

/** An address in memory that an Image can draw for as long as the caller is mounted. */
export function useImageUri(
  bytes: ArrayBuffer | undefined,
  mimeType: string,
): string | undefined {
  const image = useMemo(
    () => bytes && memoryImage(bytes, mimeType),
    [bytes, mimeType],
  );
  useEffect(() => image?.release, [image]);
  return image?.uri;
}
