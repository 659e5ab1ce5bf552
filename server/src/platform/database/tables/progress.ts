import type {TrophyCode} from '@group-fitness/domain/trophies';

export interface ProgressTables {
  workouts: {
    id: string;
    userId: string;
    date: string;
    week: string;
    discipline: string;
    durationMin: number;
    /** When it came into its week. */
    receivedAt: number;
    /** The class that it was logged in place of, after a refused tap. */
    standsFor: string | null;
  };
  /** Keeps a late retry from bringing back a workout that another device deleted. */
  deletedWorkouts: {userId: string; id: string};
  weeklyGoals: {userId: string; fromWeek: string; goal: number};
  /** A cache of running totals, a row for each week with an entry, so that nothing reads a whole history. */
  weekTotals: {
    userId: string;
    week: string;
    run: number;
    best: number;
    classes: number;
  };
  userTrophies: {userId: string; code: TrophyCode; unlockedAt: number};
}
