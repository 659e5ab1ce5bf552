import type {memoryImage as nativeMemoryImage} from './memoryImage';

export const memoryImage: typeof nativeMemoryImage = (bytes, type) => {
  const uri = URL.createObjectURL(new Blob([bytes], {type}));
  return {uri, release: () => URL.revokeObjectURL(uri)};
};
