import type { AnyRecord, Entry } from '@/domain/records';

import { Unreadable } from './storage';

/** One version of one record in the log. */
export interface Row {
	record: AnyRecord;
	/** It came from the sync server, so it need not be sent there. */
	pulled: boolean;
}

const SOURCES = ['log', 'plan', 'parked', 'recurring'] as const;
const OTHER_KINDS = new Set(['plan', 'parked', 'category', 'goal', 'rule', 'preference']);
const DAY = /^\d{4}-\d\d-\d\d$/;

/** Entries are nearly all of the data, so they are stored as tuples, at under half the size. */
export function packRow({ record, pulled }: Row): unknown[] {
	const origin = pulled ? 1 : 0;
	if (record.kind !== 'entry') return [origin, record];
	const { id, label, plannedMinor, actualMinor, decimals, day, createdAt } = record;
	return [
		origin,
		id,
		label,
		plannedMinor,
		actualMinor,
		decimals,
		day,
		SOURCES.indexOf(record.source),
		createdAt,
		record.updatedAt,
		record.deletedAt,
		record.categoryId,
		record.goalId,
	];
}

function isWhole(record: AnyRecord | undefined): boolean {
	if (typeof record?.id !== 'string' || !Number.isSafeInteger(record.updatedAt)) return false;
	if (record.deletedAt === undefined) return false;
	if (record.kind !== 'entry') return OTHER_KINDS.has(record.kind);
	return (
		typeof record.label === 'string' &&
		Number.isSafeInteger(record.plannedMinor) &&
		Number.isSafeInteger(record.actualMinor) &&
		Number.isSafeInteger(record.decimals) &&
		record.source !== undefined &&
		DAY.test(record.day)
	);
}

function unpackEntry(row: unknown[]): Entry {
	return {
		kind: 'entry',
		id: row[1],
		label: row[2],
		plannedMinor: row[3],
		actualMinor: row[4],
		decimals: row[5],
		day: row[6],
		source: SOURCES[row[7] as number],
		createdAt: row[8],
		updatedAt: row[9],
		deletedAt: row[10],
		categoryId: row[11],
		goalId: row[12],
	} as Entry;
}

export function unpackRows(packed: unknown): Row[] {
	if (!Array.isArray(packed)) throw new Unreadable('rows are missing');
	return packed.map((row: unknown) => {
		if (!Array.isArray(row)) throw new Unreadable('a row is damaged');
		const record = row.length === 2 ? (row[1] as AnyRecord) : unpackEntry(row);
		if (!isWhole(record)) throw new Unreadable('a record is damaged');
		return { record, pulled: row[0] === 1 };
	});
}
