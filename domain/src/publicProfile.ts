import {morningOf} from './community';
import {addDays, mondayOf, weekOf} from './dates';
import {instantOf, localDate} from './time';
import type {TrophyCode} from './trophies';

export const PROFILE_PARTS = [
  'showStreak',
  'showTrophies',
  'showMonthly',
  'showAvatar',
] as const;
export const PROFILE_SWITCHES = ['enabled', ...PROFILE_PARTS] as const;
export type ProfileSwitches = Record<
  (typeof PROFILE_SWITCHES)[number],
  boolean
>;

export const PICTURE_SIZE = {width: 1200, height: 630} as const;

interface Figures {
  streak: {current: number; best: number};
  trophies: {code: TrophyCode; title: string}[];
  month: {id: string; classes: number; disciplines: number};
}

export type PublicView = {name: string; avatarId: string | null} & {
  [Part in keyof Figures]: Figures[Part] | null;
};

/** All that a stranger may learn. Each field is copied by name, so that nothing added elsewhere leaks. */
export function publicViewOf(
  {name, avatarId}: {name: string; avatarId: string | null},
  switches: ProfileSwitches,
  {streak, trophies, month}: Figures,
): PublicView {
  return {
    name,
    avatarId: switches.showAvatar ? avatarId : null,
    streak: switches.showStreak
      ? {current: streak.current, best: streak.best}
      : null,
    trophies: switches.showTrophies
      ? trophies.map(({code, title}) => ({code, title}))
      : null,
    month: switches.showMonthly
      ? {id: month.id, classes: month.classes, disciplines: month.disciplines}
      : null,
  };
}

/** Which entries the page counts. Live figures would tell anyone who keeps reloading when the person trains. */
export interface Disclosed {
  /** Whatever had reached the server by then. */
  cutoff: number;
  /** And whatever belongs to an earlier week than this, however late it came. */
  openWeek: string;
  /** Except a check-in made since then, at or just after a class that ran past the week's end. It waits for 08:00. */
  settledAt: number;
}

export function disclosedAt(
  sharedAt: number,
  zone: string,
  now: number,
): Disclosed {
  const today = localDate(now, zone);
  const openWeek = weekOf(today);
  const weekStart = instantOf(mondayOf(openWeek), zone);
  const mornings = [today, addDays(today, -1)].map(date =>
    morningOf(date, zone),
  );
  return {
    cutoff: Math.max(sharedAt, weekStart),
    openWeek,
    settledAt: Math.max(weekStart, ...mornings.filter(at => at <= now)),
  };
}

/** Without the plan, a person can still show less. */
export function revealsMore(
  before: ProfileSwitches,
  after: ProfileSwitches,
): boolean {
  return (
    after.enabled && PROFILE_SWITCHES.some(name => after[name] && !before[name])
  );
}
