import type {Upgrade} from '../../core/upgrade';

/** An item of any version. */
export interface StoredItem {
  version: number;
  kind: string;
  payload: unknown;
}

/** Add a step to change what an item stores. That raises the version, and unsent items of every earlier one are still sent. */
export const QUEUE_UPGRADES: Upgrade<StoredItem>[] = [];
