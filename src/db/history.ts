import { newestFirst, placeOf } from '@/domain/entries';
import { type AnyRecord, type Entry, isLive, type Kind, type RecordOf } from '@/domain/records';

import type { Row } from './rows';

/** Above this many rows at once, sorting afresh is quicker than inserting one by one. */
const BULK = 50;

/** The latest version of every record, built by replaying the log. */
export class History {
	/** How many rows of the log have been replayed. */
	length = 0;
	private readonly kinds = new Map<Kind, Map<string, AnyRecord>>();
	/** Kept in order in place. Readers get a copy, made when one of them asks. */
	private sorted: Entry[] | undefined;
	private copy: readonly Entry[] | undefined;

	replay(rows: readonly Row[]): void {
		if (rows.length > BULK) this.sorted = undefined;
		for (const { record } of rows) {
			if (record.kind === 'entry') this.place(record);
			const records = this.kinds.get(record.kind) ?? new Map<string, AnyRecord>();
			this.kinds.set(record.kind, records.set(record.id, record));
		}
		this.length += rows.length;
	}

	/** Deleted records are found too. */
	find<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
		return this.kinds.get(kind)?.get(id) as RecordOf<K> | undefined;
	}

	/** Every record of a kind, deleted ones too, in no set order. */
	all<K extends Kind>(kind: K): RecordOf<K>[] {
		return [...(this.kinds.get(kind)?.values() ?? [])] as RecordOf<K>[];
	}

	/** The live entries, newest first. The array is the same until an entry changes. */
	entries(): readonly Entry[] {
		this.sorted ??= this.all('entry').filter(isLive).sort(newestFirst);
		return (this.copy ??= this.sorted.slice());
	}

	private place(entry: Entry): void {
		const { sorted } = this;
		this.copy = undefined;
		if (!sorted) return;
		const before = this.find('entry', entry.id);
		if (isLive(before)) sorted.splice(placeOf(sorted, before), 1);
		if (isLive(entry)) sorted.splice(placeOf(sorted, entry), 0, entry);
	}
}
