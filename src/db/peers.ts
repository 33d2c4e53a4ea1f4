import type { Peers } from './ledger';

/** A phone runs one copy of the app. */
export const peers: Peers | undefined = undefined;
