import type {Me} from '@group-fitness/domain/api/accounts';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {createContext, useContext} from 'react';
import {useSignedIn} from '../core/signedIn';

export const MeContext = createContext<Me | null>(null);

/** No signed-in screen is drawn before this is known, from the disk or the server. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}

/** Undefined once I am no longer an active member. */
export function useTribe(id: string | undefined): MyTribe | undefined {
  return useMe().tribes.find(tribe => tribe.id === id);
}

/** The tribe chosen in the header, or my only one. Undefined stands for all. */
export function useSelectedTribe(): MyTribe | undefined {
  const {tribes} = useMe();
  const selectedId = useSignedIn(state => state.selectedTribeId);
  return tribes.length === 1
    ? tribes[0]
    : tribes.find(({id}) => id === selectedId);
}
