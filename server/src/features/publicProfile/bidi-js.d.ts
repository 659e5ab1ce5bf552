// The package ships no types.
declare module 'bidi-js' {
  interface Embedding {
    /** For each UTF-16 unit; odd is right to left. */
    levels: Uint8Array;
  }
  export default function createBidi(): {
    getEmbeddingLevels: (text: string) => Embedding;
    getReorderedIndices: (text: string, embedding: Embedding) => number[];
    getMirroredCharacter: (character: string) => string | null;
  };
}
