import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {type Authority, hasAuthority} from '@group-fitness/domain/permissions';
import {type Feature, featureAccess} from '@group-fitness/domain/plans';
import type {FrameProps} from '../../components/layout/ScreenFrame';

export interface AdminTabProps {
  tribe: MyTribe;
  /** Spread it into the tab's own `Screen` or `ListScreen`. */
  frame: FrameProps;
  /** The plan that this tab needs has lapsed, and the frame says so. */
  readOnly: boolean;
  /** What the tab's list opens narrowed to. */
  filter?: 'overdue' | 'atRisk';
}

const TABS = [
  {key: 'schedule', needs: 'schedule'},
  {key: 'members', needs: 'members'},
  {key: 'attendance', needs: 'attendance'},
  {key: 'fees', needs: 'fees'},
  {key: 'mixes', needs: 'schedule'},
  {key: 'community', needs: 'community'},
  {key: 'staff', needs: 'owner'},
] as const satisfies {key: string; needs: Authority}[];

export type AdminTab = (typeof TABS)[number]['key'];

/** The tabs that need a paid plan. Each has the name of its flag. */
export const TAB_FEATURES: Partial<Record<AdminTab, Feature>> = {
  fees: 'fees',
  community: 'messages',
};

/** The tabs that my flags and the tribe's plan allow. */
export function adminTabsOf(
  tribe: MyTribe,
): {key: AdminTab; readOnly: boolean}[] {
  return TABS.flatMap(tab => {
    const feature = TAB_FEATURES[tab.key];
    const access = feature ? featureAccess(tribe, feature) : 'full';
    return access !== 'none' && hasAuthority(tribe, tab.needs)
      ? {key: tab.key, readOnly: access === 'readOnly'}
      : [];
  });
}

export function mayWriteIn(tribe: MyTribe, tab: AdminTab): boolean {
  return adminTabsOf(tribe).some(({key, readOnly}) => key === tab && !readOnly);
}
