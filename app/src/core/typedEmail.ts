import {create} from 'zustand';

/** Carries the address from one signed-out form to the next, and keeps it out of the address bar. */
export const useTypedEmail = create<string>(() => '');
