import { Refusal } from '@/domain/checked';
import { type Digest, EMPTY_DIGEST } from '@/domain/digest';
import type { Entry } from '@/domain/records';
import { type DeviceSettings, NEW_DEVICE } from '@/domain/settings';

import { hasPages } from './pages';
import { packRow, type Row, unpackRows } from './rows';
import { KEY_PREFIX, type KeyValueStore, readValue, Unreadable, writeValue } from './storage';

const FORMAT = 1;
export const HEAD_KEY = `${KEY_PREFIX}head`;

/** The one value that an action writes. Replacing it is what commits the action. */
export interface Head {
	/** Counts writes, so that a browser tab can tell that another has written. */
	revision: number;
	/** Counts the times that all data was deleted. */
	epoch: number;
	/** All data is being deleted; if that is interrupted, the next start finishes it. */
	erasing: boolean;
	/** How many rows of the log are in pages. */
	paged: number;
	/** The rows after those. */
	tail: Row[];
	digest: Digest;
	device: DeviceSettings;
	/** The sync engine's own state, which must change in step with the records. */
	sync: unknown;
}

export const EMPTY_HEAD: Head = {
	revision: 0,
	epoch: 0,
	erasing: false,
	paged: 0,
	tail: [],
	digest: EMPTY_DIGEST,
	device: NEW_DEVICE,
	sync: null,
};

/** The number of rows in the log. */
export function logLength({ paged, tail }: Head): number {
	return paged + tail.length;
}

/** Whether `value` has every field of `model`, each of the same type. A null field takes any. */
function resembles(value: unknown, model: unknown): boolean {
	if (model === null) return value !== undefined;
	if (Array.isArray(model)) return Array.isArray(value);
	if (typeof model !== 'object') return typeof value === typeof model;
	if (typeof value !== 'object' || value === null) return false;
	return Object.entries(model).every(([key, part]) => resembles(Reflect.get(value, key), part));
}

export async function readHead(store: KeyValueStore): Promise<Head> {
	const stored = (await readValue(store, HEAD_KEY)) as
		| (Head & { format?: number })
		| null
		| undefined;
	if (stored === undefined) {
		if (await hasPages(store)) throw new Unreadable('pages exist without a head');
		return EMPTY_HEAD;
	}
	if ((stored?.format ?? 0) > FORMAT) {
		throw new Refusal(
			'Your data was saved by a newer version of the app, and has been left as it is. Update the app to open it.'
		);
	}
	if (stored?.format !== FORMAT || !resembles(stored, EMPTY_HEAD))
		throw new Unreadable('the head is damaged');
	const { totals } = stored.digest;
	const sums = [totals.all, ...Object.values(totals.days), ...Object.values(totals.goals)];
	if (/[^\d,]/.test(sums.join())) throw new Unreadable('the totals are damaged');
	const recent = unpackRows(stored.digest.recent).map(({ record }) => record as Entry);
	return { ...stored, tail: unpackRows(stored.tail), digest: { ...stored.digest, recent } };
}

export function writeHead(store: KeyValueStore, head: Head): Promise<void> {
	const recent = head.digest.recent.map((record) => packRow({ record, pulled: false }));
	return writeValue(store, HEAD_KEY, {
		format: FORMAT,
		...head,
		tail: head.tail.map(packRow),
		digest: { ...head.digest, recent },
	});
}
