import isEqual from 'react-fast-compare';

import type { Ledger } from '@/db/ledger';
import type { AnyRecord } from '@/domain/records';

import { progressOf, type SyncProgress } from './progress';

export function sameRecord(a: AnyRecord, b: AnyRecord | undefined): boolean {
	return a.updatedAt === b?.updatedAt && isEqual(a, b);
}

/** The records to send among the next rows from `position`, and the position after those rows. */
export async function readOutbox(
	ledger: Ledger,
	position: number,
	{ resendBelow }: SyncProgress
): Promise<{ records: AnyRecord[]; next: number }> {
	const rows = await ledger.readLog(position);
	const own = rows
		.filter(({ pulled }, index) => !pulled || position + index < resendBelow)
		.map(({ record }) => record);
	const history = own.length > 0 ? await ledger.loadHistory() : undefined;
	// A version that has since been replaced is not worth sending.
	const records = own.filter((record) =>
		sameRecord(record, history?.find(record.kind, record.id))
	);
	return { records, next: position + rows.length };
}

export async function countUnsent(ledger: Ledger): Promise<number> {
	const progress = progressOf(ledger.head);
	if (!progress) return 0;
	let [count, position] = [0, progress.sent];
	for (;;) {
		const { records, next } = await readOutbox(ledger, position, progress);
		if (next === position) return count;
		[count, position] = [count + records.length, next];
	}
}
