import type {NoticeKind} from '@group-fitness/domain/messages/all';
import type {MembershipStatus, Role} from '@group-fitness/domain/permissions';
import type {Plan} from '@group-fitness/domain/plans';
import type {Generated} from 'kysely';
import type {Flag} from '../values';

export interface TribeTables {
  tribes: {
    id: string;
    ownerId: string;
    name: string;
    /** A JSON array. */
    disciplines: string;
    timezone: string;
    inviteCode: string;
    /** The highest plan that it had under earlier owners, whose data stays readable. */
    inheritedPlan: Generated<Plan>;
    /** The class that was added last, which the next form starts from. It may have been deleted. */
    lastClassId: string | null;
    /** Set while its rows are being removed. It has no members by then. */
    deletedAt: number | null;
    createdAt: number;
  };
  memberships: {
    id: string;
    tribeId: string;
    userId: string;
    role: Role;
    status: MembershipStatus;
    permissions: string;
    requestedAt: number;
    /** Null unless active. */
    joinedAt: number | null;
    referredBy: string | null;
  };
  /** Lets a tap that syncs after leaving be judged by its own time. */
  pastMemberships: {membershipId: string; joinedAt: number; leftAt: number};
  staffInvites: {
    id: string;
    tribeId: string;
    code: string;
    permissions: string;
    expiresAt: number;
  };
  notices: {
    id: string;
    userId: string;
    tribeId: string | null;
    /** Whose name or words it holds, so that it goes with their account. */
    aboutUserId: string | null;
    kind: NoticeKind;
    /** Its `StoredFacts` as JSON. One from before facts were stored may hold `{words}`, its params as text. */
    facts: string;
    /** What its kind `opens`, or the month of a student of the month. */
    subject: string | null;
    createdAt: number;
    delivered: Generated<Flag>;
    read: Generated<Flag>;
    /** Its mail has yet to be worded and queued. */
    mailDue: Generated<Flag>;
  };
}
