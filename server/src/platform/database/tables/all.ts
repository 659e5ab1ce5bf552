import type {AccountTables} from './accounts';
import type {BillingTables} from './billing';
import type {ClassTables} from './classes';
import type {CommunityTables} from './community';
import type {FeesTables} from './fees';
import type {LeavingTables} from './leaving';
import type {MixesTables} from './mixes';
import type {ModerationTables} from './moderation';
import type {PhotosTables} from './photos';
import type {ProgressTables} from './progress';
import type {PublicProfileTables} from './publicProfile';
import type {TribeTables} from './tribes';

export interface Tables
  extends
    AccountTables,
    TribeTables,
    ClassTables,
    ProgressTables,
    PhotosTables,
    PublicProfileTables,
    BillingTables,
    FeesTables,
    MixesTables,
    CommunityTables,
    ModerationTables,
    LeavingTables {
  migrations: {name: string};
  /** The ids that callers gave their writes, so that a repeat does nothing twice. */
  doneWrites: {
    id: string;
    userId: string;
    /** The route, and the row that its path named. */
    request: string;
    bodyHash: string;
    /** As JSON, where a repeat gets the first answer again. */
    answer: string | null;
    doneAt: number;
  };
  /** Each stretch in which a server ran and its clock did not leap. The first starts at 0. */
  clockRuns: {
    startedAt: number;
    seenAt: number;
    /** Until then, nothing is deleted for its age. */
    doubtUntil: number;
  };
  /** On PostgreSQL, one row with the number of the transaction that wrote it. */
  origin: {id: string; writtenBy: number};
  /** What an operator's command announced, as JSON, until a server passes it on. */
  commandSignals: {id: string; signals: string};
}
