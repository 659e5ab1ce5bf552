import {fromByteArray} from 'base64-js';

export const dataUri = (bytes: ArrayBuffer, mimeType: string): string =>
  `data:${mimeType};base64,${fromByteArray(new Uint8Array(bytes))}`;
