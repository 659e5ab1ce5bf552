export interface PhotosTables {
  photos: {
    id: string;
    tribeId: string;
    classId: string;
    postedBy: string;
    /** What the names of its files start with. */
    storagePath: string;
    width: number;
    height: number;
    /** Null while its files are being written. */
    postedAt: number | null;
    expiresAt: number;
    /** Set while it is hidden, waiting for staff. */
    reportedAt: number | null;
    reportedBy: string | null;
  };
}
