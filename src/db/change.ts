import { Refusal } from '@/domain/checked';
import { type Outcome, updateDigest } from '@/domain/digest';
import { newestFirst } from '@/domain/entries';
import { type AnyRecord, type Draft, isLive, type Kind, type RecordOf } from '@/domain/records';
import type { DeviceSettings } from '@/domain/settings';

import type { Head } from './head';
import type { History } from './history';
import type { Row } from './rows';

/** Keeps the head far below the 2 MB that Android can read back. */
const MAX_ROWS = 2500;

/** All that one action does. It is stored whole or not at all. */
export interface Change {
	/** Records with a new random id. Only these can be stored without reading the history. */
	create?: readonly Draft[];
	/** Records that may exist. Each is stamped later than the version it replaces. */
	save?: readonly Draft[];
	/** Records that keep the stamp they have, such as generated entries and defaults. */
	derive?: readonly AnyRecord[];
	/** Records from the sync server. They keep their stamp and are not sent back. */
	pulled?: readonly AnyRecord[];
	device?: Partial<DeviceSettings>;
	/** Replaces the sync state, where given. */
	sync?: unknown;
}

export function needsHistory({ save, derive, pulled }: Change): boolean {
	return Boolean(save?.length || derive?.length || pulled?.length);
}

/** The rows that a change adds to the log: one a record, the last where it names one twice. */
export function rowsOf(change: Change, history: History, now: number): Row[] {
	const stamp = (draft: Draft): AnyRecord => {
		const replaced = history.find(draft.kind, draft.id)?.updatedAt ?? 0;
		return {
			...draft,
			deletedAt: draft.deletedAt ?? null,
			updatedAt: Math.max(now, replaced + 1),
		};
	};
	const { create = [], save = [], derive = [], pulled = [] } = change;
	const rows = [
		...pulled.map((record) => ({ record, pulled: true })),
		...[...derive, ...create.map(stamp), ...save.map(stamp)].map((record) => ({
			record,
			pulled: false,
		})),
	];
	if (rows.length > MAX_ROWS)
		throw new Refusal(`One action can change ${MAX_ROWS} records at most.`);
	return [...new Map(rows.map((row) => [row.record.kind + row.record.id, row])).values()];
}

/** The head once `rows` are added. `history` must not have replayed them yet. */
export function headAfter(
	head: Head,
	change: Change,
	rows: readonly Row[],
	history: History
): Head {
	const records = rows.map(({ record }) => record);
	const changed = new Map(records.map((record) => [record.kind + record.id, record]));
	const outcome: Outcome = {
		find: <K extends Kind>(kind: K, id: string) =>
			(changed.get(kind + id) as RecordOf<K> | undefined) ?? history.find(kind, id),
		entries: () =>
			history
				.entries()
				.filter(({ id }) => !changed.has(`entry${id}`))
				.concat(records.filter((record) => record.kind === 'entry').filter(isLive))
				.sort(newestFirst),
	};
	return {
		...head,
		tail: [...head.tail, ...rows],
		digest: rows.length
			? updateDigest(head.digest, records, (id) => history.find('entry', id), outcome)
			: head.digest,
		device: change.device ? { ...head.device, ...change.device } : head.device,
		sync: change.sync === undefined ? head.sync : change.sync,
	};
}
