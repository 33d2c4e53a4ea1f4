import { entriesToCsv } from '@/domain/csv';
import { shareFile } from '@/services/share';

import { ledger } from './book';

/** Shares every entry, whatever History is filtered to. */
export async function exportCsv(): Promise<void> {
	const entries = (await ledger().loadHistory()).entries();
	await shareFile('csv', entriesToCsv(entries, ledger().head.digest.standing));
}
