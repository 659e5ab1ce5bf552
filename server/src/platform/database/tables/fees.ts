import type {FeeDetails} from '@group-fitness/domain/api/fees';

export interface FeesTables {
  /** `status` is as recorded; see `feeStatusIn`. */
  fees: FeeDetails & {
    id: string;
    tribeId: string;
    /** Both are null once the account is deleted. */
    membershipId: string | null;
    userId: string | null;
  };
}
