import { placeOf } from './entries';
import { type AnyRecord, type Entry, isLive, type Kind, type RecordOf } from './records';
import { NO_TOTALS, type Replacement, type Totals, updateTotals } from './totals';

/** `Digest.recent` holds at least this many entries, where that many exist. */
export const RECENT_FLOOR = 80;
const RECENT_CEILING = 100;

type Standing = { [K in Exclude<Kind, 'entry'>]: RecordOf<K>[] };

/** All that Home needs, derived from the records and bounded however long the history is. */
export interface Digest {
	totals: Totals;
	entryCount: number;
	/** The start of the live entries, newest first. */
	recent: Entry[];
	/** Live categories, goals, rules and preferences, and the plans and parked items still open. */
	standing: Standing;
}

export const EMPTY_DIGEST: Digest = {
	totals: NO_TOTALS,
	entryCount: 0,
	recent: [],
	standing: { plan: [], parked: [], category: [], goal: [], rule: [], preference: [] },
};

/** The records as they stand once the change is made. */
export interface Outcome {
	find<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined;
	/** The live entries, newest first. Asked for only when `recent` runs short. */
	entries(): readonly Entry[];
}

function isStanding(record: AnyRecord, outcome: Outcome): boolean {
	if (!isLive(record)) return false;
	if (record.kind !== 'plan' && record.kind !== 'parked') return true;
	// A live entry means answered, whichever device wrote it and whatever the states say.
	if (isLive(outcome.find('entry', record.id))) return false;
	if (record.kind === 'parked') return record.state === 'parked';
	return record.state === 'pending' && !isLive(outcome.find('parked', record.id));
}

function updateStanding(
	standing: Standing,
	changed: readonly AnyRecord[],
	outcome: Outcome
): Standing {
	const next = { ...standing } as Record<keyof Standing, AnyRecord[]>;
	for (const { kind: changedKind, id } of changed) {
		const isPurchase =
			changedKind === 'entry' || changedKind === 'plan' || changedKind === 'parked';
		for (const kind of isPurchase ? (['plan', 'parked'] as const) : [changedKind]) {
			const record = outcome.find(kind, id);
			if (!record) continue;
			const others = next[kind].filter((other) => other.id !== id);
			next[kind] = isStanding(record, outcome)
				? [...others, record].sort(oldestFirst)
				: others;
		}
	}
	return next as Standing;
}

function oldestFirst(a: AnyRecord, b: AnyRecord): number {
	const age = 'createdAt' in a && 'createdAt' in b ? a.createdAt - b.createdAt : 0;
	return age || (a.id < b.id ? -1 : 1);
}

function updateRecent(
	digest: Digest,
	replacements: readonly Replacement[],
	outcome: Outcome
): Pick<Digest, 'recent' | 'entryCount'> {
	let { entryCount } = digest;
	const recent = [...digest.recent];
	for (const [before, after] of replacements) {
		if (isLive(before)) {
			entryCount -= 1;
			const place = placeOf(recent, before);
			if (recent[place]?.id === before.id) recent.splice(place, 1);
		}
		if (isLive(after)) {
			const place = placeOf(recent, after);
			// Past the end of a partial list, entries that are not in it may come first.
			if (place < recent.length || recent.length === entryCount)
				recent.splice(place, 0, after);
			recent.splice(RECENT_CEILING);
			entryCount += 1;
		}
	}
	const short = recent.length < Math.min(entryCount, RECENT_FLOOR);
	return { entryCount, recent: short ? outcome.entries().slice(0, RECENT_CEILING) : recent };
}

/** The digest after `changed`, in time that depends on the change alone. */
export function updateDigest(
	digest: Digest,
	changed: readonly AnyRecord[],
	entryBefore: (id: string) => Entry | undefined,
	outcome: Outcome
): Digest {
	const replacements = changed
		.filter((record) => record.kind === 'entry')
		.map((entry): Replacement => [entryBefore(entry.id), entry]);
	const standing = updateStanding(digest.standing, changed, outcome);
	if (replacements.length === 0) return { ...digest, standing };
	return {
		standing,
		totals: updateTotals(digest.totals, replacements),
		...updateRecent(digest, replacements, outcome),
	};
}
