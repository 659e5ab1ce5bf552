import type {CelebrationKind} from '@group-fitness/domain/community';
import type {Generated} from 'kysely';
import type {Flag} from '../values';

export interface CommunityTables {
  polls: {
    id: string;
    tribeId: string;
    question: string;
    /** A JSON array. */
    options: string;
    closesAt: number;
  };
  votes: {pollId: string; userId: string; optionIndex: number};
  /** The feed. A post is a celebration, a poll or a shared mix. */
  posts: {
    id: string;
    tribeId: string;
    shownAt: number;
    /** What it marks. A tribe has one post for each occasion. */
    occasion: string;
    celebration: CelebrationKind | null;
    userId: string | null;
    /** A count of years or weeks, a trophy's code or a month, by celebration. */
    fact: string | null;
    pollId: string | null;
    mixId: string | null;
  };
  messages: {
    id: string;
    tribeId: string;
    fromUserId: string;
    /** Null for a request, which goes to the staff. */
    toUserId: string | null;
    /** The request that this answers. */
    requestId: string | null;
    answered: Generated<Flag>;
    body: string;
    sentAt: number;
  };
  /** How far each tribe's daily automations have got. */
  mornings: {tribeId: string; lastDate: string; nextAt: number};
}
