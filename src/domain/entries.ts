import { type Decimals, type Mills, sumMills, toMills } from './money/amounts';
import type { Entry } from './records';

interface Amounts {
	plannedMinor: number;
	actualMinor: number;
	decimals: Decimals;
}

/** The Diff: what was kept. Spending at or above plan keeps nothing, and never less. */
export function diffOf({ plannedMinor, actualMinor, decimals }: Amounts): Mills {
	return toMills(Math.max(0, plannedMinor - actualMinor), decimals);
}

export function totalOf(entries: readonly Entry[]): Mills {
	return sumMills(entries.map(diffOf));
}

/** The order of every list of entries. The id settles ties, so that all devices agree. */
export function newestFirst(a: Entry, b: Entry): number {
	if (a.day !== b.day) return a.day < b.day ? 1 : -1;
	return b.createdAt - a.createdAt || (a.id < b.id ? 1 : a.id > b.id ? -1 : 0);
}

/** In a newest-first list, the index of the first entry that fails `isNewer`. */
export function boundary(entries: readonly Entry[], isNewer: (entry: Entry) => boolean): number {
	let [low, high] = [0, entries.length];
	while (low < high) {
		const middle = (low + high) >>> 1;
		if (isNewer(entries[middle]!)) low = middle + 1;
		else high = middle;
	}
	return low;
}

/** Where `entry` stands, or would stand, in a newest-first list. */
export function placeOf(entries: readonly Entry[], entry: Entry): number {
	return boundary(entries, (other) => newestFirst(other, entry) < 0);
}
