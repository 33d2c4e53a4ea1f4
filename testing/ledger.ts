import { MemoryStore } from '../scripts/memory-store';
import { Ledger } from '../src/db/ledger';

export function openLedger(store = new MemoryStore(), options = {}) {
	return Ledger.open({ store, now: Date.now, eraseOutside: async () => {}, ...options });
}

/** A ledger that holds these records, stamps and all. */
export async function ledgerWith(records, store = new MemoryStore()) {
	const ledger = await openLedger(store);
	for (let at = 0; at < records.length; at += 2000) {
		await ledger.commit(() => ({ derive: records.slice(at, at + 2000) }));
	}
	return ledger;
}
