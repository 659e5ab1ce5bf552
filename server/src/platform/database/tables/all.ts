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
}
