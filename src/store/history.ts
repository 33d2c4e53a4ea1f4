import { create } from 'zustand';

import { explain } from '@/domain/checked';
import type { Entry } from '@/domain/records';
import { breathe } from '@/services/foreground';

import { ledger } from './book';

/** Set at the end of every load, which is also what tells `useEntries` to look again. */
export const useHistoryLoad = create<{ problem: string | null }>(() => ({ problem: null }));

/** The live entries, newest first, if the history has been read. */
export function loadedEntries(): readonly Entry[] | undefined {
	return ledger().loadedHistory()?.entries();
}

/** Reads the history. `gently` leaves room for taps between pages, at the cost of a longer wait. */
export async function loadHistory({ gently = false } = {}): Promise<void> {
	try {
		// Sorted now too, so that the first screen to list entries does not wait for that.
		(await ledger().loadHistory(gently ? breathe : undefined)).entries();
		useHistoryLoad.setState({ problem: null });
	} catch (error) {
		useHistoryLoad.setState({ problem: explain(error, 'Your history could not be read.') });
	}
}
