import {dataUri} from './dataUri';

export interface MemoryImage {
  uri: string;
  /** Frees the bytes; the uri must not be drawn afterwards. */
  release: () => void;
}

/** Makes bytes drawable by an Image without passing through a disk cache. */
export function memoryImage(bytes: ArrayBuffer, mimeType: string): MemoryImage {
  // A string is freed when its last holder lets go.
  return {uri: dataUri(bytes, mimeType), release() {}};
}
