import { diffOf } from '@/domain/entries';
import { savingWords } from '@/domain/entry-words';
import { carryFiling } from '@/domain/filing';
import { rescale, widerDecimals } from '@/domain/money/amounts';
import { writeMoney } from '@/domain/money/format';
import type { Draft, Entry, Filing } from '@/domain/records';
import { newId } from '@/services/ids';

import { useBook } from './book';
import { present } from './clock';
import { commitUndoable } from './undoable';

export type EntryInput = Filing &
	Pick<Entry, 'label' | 'plannedMinor' | 'actualMinor' | 'decimals'> & {
		/** Left out, it is today for a new entry and unchanged for an edit. */
		day?: Entry['day'];
	};

export function logEntry(input: EntryInput): Promise<void> {
	const { now, today } = present();
	const entry: Draft<Entry> = {
		...input,
		kind: 'entry',
		id: newId(),
		day: input.day ?? today,
		source: 'log',
		createdAt: now,
	};
	const title = savingWords(entry, useBook.getState().notation);
	return commitUndoable(() => ({ create: [entry], title, detail: entry.label }));
}

/** Logs an earlier skip again, dated today. */
export function skipAgain(earlier: Entry): Promise<void> {
	const { digest, tier, notation } = useBook.getState();
	const decimals = widerDecimals(earlier.decimals, notation.decimals);
	return logEntry({
		label: earlier.label,
		plannedMinor: rescale(earlier.plannedMinor, earlier.decimals, decimals),
		actualMinor: 0,
		decimals,
		...carryFiling(earlier, digest, tier),
	});
}

/** If another device deleted the entry meanwhile, the edit is later and brings it back. */
export function editEntry(entry: Entry, input: EntryInput): Promise<void> {
	const edited = { ...entry, ...input, day: input.day ?? entry.day };
	const title = `Updated. The Diff is ${writeMoney(diffOf(edited), useBook.getState().notation)}`;
	return commitUndoable(() => ({ save: [edited], title, detail: edited.label }));
}
