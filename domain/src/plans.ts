export const PLANS = ['free', 'pro', 'elite'] as const;
export type Plan = (typeof PLANS)[number];
export type PaidPlan = Exclude<Plan, 'free'>;

export const MEMBER_LIMITS: Record<Plan, number> = {
  free: 150,
  pro: 500,
  elite: 2000,
};

/** How many can wait for a tribe's approval at once. */
export const MAX_PENDING = MEMBER_LIMITS.elite;

/** The lowest plan that includes each paid feature. */
export const FEATURE_PLANS = {
  moreTribes: 'pro',
  manualAttendance: 'pro',
  retention: 'pro',
  fees: 'pro',
  photos: 'elite',
  polls: 'elite',
  messages: 'elite',
  studentOfMonth: 'elite',
  publicProfile: 'elite',
  referrals: 'elite',
} as const satisfies Record<string, PaidPlan>;
export type Feature = keyof typeof FEATURE_PLANS;

/** When each paid plan ends or ended, grace included; 0 if never held. */
export interface PaidUntil {
  proUntil: number;
  eliteUntil: number;
}

/** The end of a plan that was granted without one. */
export const FOREVER = Date.UTC(9999, 0);

export function planAt({proUntil, eliteUntil}: PaidUntil, now: number): Plan {
  if (eliteUntil > now) return 'elite';
  return proUntil > now ? 'pro' : 'free';
}

/** The plan in force, and the highest ever held, whose data stays readable. */
export interface PlanState {
  plan: Plan;
  highestPlan: Plan;
}

/** A tribe's `inheritedPlan` is the highest that it had under earlier owners. */
export function planStateAt(
  paid: PaidUntil & {inheritedPlan?: Plan},
  now: number,
): PlanState {
  const {inheritedPlan = 'free'} = paid;
  const own = planAt(paid, 0);
  return {
    plan: planAt(paid, now),
    highestPlan:
      PLANS.indexOf(own) > PLANS.indexOf(inheritedPlan) ? own : inheritedPlan,
  };
}

export function planIncludes(plan: Plan, feature: Feature): boolean {
  return PLANS.indexOf(plan) >= PLANS.indexOf(FEATURE_PLANS[feature]);
}

export type FeatureAccess = 'full' | 'readOnly' | 'none';

export function featureAccess(
  {plan, highestPlan}: PlanState,
  feature: Feature,
): FeatureAccess {
  if (planIncludes(plan, feature)) return 'full';
  // The at-risk flag is worked out, not stored, so a lapse leaves nothing of it to read.
  if (feature === 'retention') return 'none';
  return planIncludes(highestPlan, feature) ? 'readOnly' : 'none';
}
