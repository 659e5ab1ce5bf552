import {create} from 'zustand';

export interface Account {
  id: string;
  token: string;
}

interface SignedInState {
  /** False until what the phone has stored is read. */
  ready: boolean;
  account: Account | null;
  /** The server ended the last sign-in, not the person. */
  expired: boolean;
  /** This sign-in came by a magic link that offers a new password, and why. */
  passwordOffer: 'reset' | 'erased' | null;
  /** Null stands for all tribes. */
  selectedTribeId: string | null;
}

export const useSignedIn = create<SignedInState>(() => ({
  ready: false,
  account: null,
  expired: false,
  passwordOffer: null,
  selectedTribeId: null,
}));

export function currentAccount(): Account | null {
  return useSignedIn.getState().account;
}

/** A late refusal of an earlier token must not end the present sign-in. */
export function expireToken(token: string): void {
  if (currentAccount()?.token === token) {
    useSignedIn.setState({account: null, expired: true});
  }
}
