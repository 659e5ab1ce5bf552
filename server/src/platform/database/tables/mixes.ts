export interface MixesTables {
  mixes: {
    id: string;
    tribeId: string;
    title: string;
    playlistUrl: string | null;
    /** A JSON array, in playing order. */
    tracks: string;
    createdAt: number;
  };
}
