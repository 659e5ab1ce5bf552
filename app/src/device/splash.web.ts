import type {Splash} from './splash';

// The page's own placeholder goes when React first draws.
export const splash: Splash = {hide: () => Promise.resolve()};
