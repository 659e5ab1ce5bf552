import type {ProfileSwitches} from '@group-fitness/domain/publicProfile';
import type {Flag} from '../values';

export interface PublicProfileTables {
  /** Its address is a private link; without one it is off, whatever `enabled` says. */
  publicProfiles: Record<keyof ProfileSwitches, Flag> & {
    userId: string;
    /** The last save or share. */
    sharedAt: number;
  };
}
