export interface LeavingTables {
  /** An offer of a tribe to `userId`. It lapses with the stay that began at `joinedAt`. */
  transfers: {tribeId: string; userId: string; joinedAt: number};
}
