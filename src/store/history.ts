import { create } from 'zustand';

import { explain } from '@/domain/checked';
import type { Entry } from '@/domain/records';
import { breathe } from '@/services/foreground';

import { ledger } from './book';

export const useHistoryLoad = create<{ loads: number; problem: string | null }>(() => ({
	loads: 0,
	problem: null,
}));

/** The live entries, newest first, if the history has been read. */
export function loadedEntries(): readonly Entry[] | undefined {
	return ledger().loadedHistory()?.entries();
}

/** Reads the history. `gently` leaves room for taps between pages, at the cost of a longer wait. */
export async function loadHistory({ gently = false } = {}): Promise<void> {
	try {
		// Sorted now too, so that the first screen to list entries does not wait for that.
		(await ledger().loadHistory(gently ? breathe : undefined)).entries();
		useHistoryLoad.setState(({ loads }) => ({ loads: loads + 1, problem: null }));
	} catch (error) {
		useHistoryLoad.setState({ problem: explain(error, 'Your history could not be read.') });
	}
}
