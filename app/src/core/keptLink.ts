// A link opened while signed out. It is on disk because a magic link comes
// back in a new tab, or after the app was closed.
import {DAY} from '@group-fitness/domain/time';
import {create} from 'zustand';
import {disk, inBackground} from './disk';

const KEY = 'keptLink';

interface KeptLink {
  path: string;
  isInvitation: boolean;
}

export const useKeptLink = create<{link: KeptLink | null}>(() => ({
  link: null,
}));

export function keepLink(link: KeptLink): void {
  // Navigation asks while it draws, when no store may change.
  void Promise.resolve().then(() => useKeptLink.setState({link}));
  inBackground(disk.write(KEY, {...link, until: Date.now() + DAY}));
}

export async function restoreKeptLink(): Promise<void> {
  const kept = await disk.read<KeptLink & {until: number}>(KEY);
  useKeptLink.setState({link: kept && kept.until > Date.now() ? kept : null});
}

export function takeKeptLink(): string | undefined {
  const {link} = useKeptLink.getState();
  useKeptLink.setState({link: null});
  inBackground(disk.remove(KEY));
  return link?.path;
}
