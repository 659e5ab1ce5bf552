import type {openSettings as nativeOpenSettings} from './openSettings';

export const openSettings: typeof nativeOpenSettings = null;
