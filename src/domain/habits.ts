import { type Day, daysBetween } from './calendar';
import { RECENT_FLOOR } from './digest';
import { foldLabel } from './label';
import type { Entry } from './records';

const USUAL_SKIPS = 4;
const SUGGESTIONS = 5;
/** A skip this many days old counts half as much as one from today. */
const HALF_LIFE_DAYS = 14;

/** The skips most worth repeating, by frequency and recency: the latest of each label. */
export function usualSkips(recent: readonly Entry[], today: Day): Entry[] {
	const habits = new Map<string, { latest: Entry; weight: number }>();
	for (const entry of recent.slice(0, RECENT_FLOOR)) {
		if (entry.actualMinor > 0 || entry.source === 'recurring') continue;
		const key = foldLabel(entry.label);
		const habit = habits.get(key) ?? { latest: entry, weight: 0 };
		habit.weight += 0.5 ** (Math.max(0, daysBetween(entry.day, today)) / HALF_LIFE_DAYS);
		habits.set(key, habit);
	}
	return [...habits.values()]
		.sort((a, b) => b.weight - a.weight)
		.slice(0, USUAL_SKIPS)
		.map(({ latest }) => latest);
}

/** `next`, with each skip that is already on show left in its place. */
export function keepPlaces(shown: readonly Entry[], next: readonly Entry[]): Entry[] {
	const fresh = new Map(next.map((entry) => [foldLabel(entry.label), entry]));
	const places = shown.map(({ label }) => {
		const entry = fresh.get(foldLabel(label));
		fresh.delete(foldLabel(label));
		return entry;
	});
	const newcomers = [...fresh.values()];
	return [...places.flatMap((entry) => entry ?? newcomers.shift() ?? []), ...newcomers];
}

/** The latest entry of each earlier label that has a word starting with what was typed. */
export function suggestLabels(entries: readonly Entry[], typed: string): Entry[] {
	const wanted = foldLabel(typed);
	if (wanted === '') return [];
	const seen = new Set<string>();
	const found = new Map<string, Entry>();
	for (const entry of entries) {
		if (seen.has(entry.label) || entry.source === 'recurring') continue;
		seen.add(entry.label);
		const label = foldLabel(entry.label);
		if (!found.has(label) && ` ${label}`.includes(` ${wanted}`)) found.set(label, entry);
		if (found.size === SUGGESTIONS) break;
	}
	return [...found.values()];
}
