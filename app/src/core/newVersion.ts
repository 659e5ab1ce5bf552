import {create} from 'zustand';

/** In a browser, `reload` is set once a newer version of the app has been fetched. */
export const useNewVersion = create<{reload?: () => void}>(() => ({}));
