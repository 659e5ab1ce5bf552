import {copyLink, shareLink} from '../../hooks/shareLink';
import {useWrite} from '../../hooks/useWrite';
import {refreshFigures} from '../../services/publicProfile.api';

/** Passing the link on also brings the page's figures up to date. */
export function useProfileLink(
  url: string,
): Record<'copy' | 'share', () => Promise<void>> {
  const refresh = useWrite(refreshFigures);

  // Neither waits for the server, since a browser shares only straight from a press.
  return {
    copy() {
      refresh.mutate();
      return copyLink(url);
    },
    share() {
      refresh.mutate();
      return shareLink(undefined, url);
    },
  };
}
