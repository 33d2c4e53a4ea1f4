import type { Ledger } from '@/db/ledger';
import type { AnyRecord } from '@/domain/records';
import { storedPreferences } from '@/domain/settings';

import type { Call } from './client';
import { progressOf, progressOnJoining } from './progress';
import type { Sealer } from './sealing';

/** What the user must agree to before this device's data is merged into an account. */
export interface MergeConcerns {
	otherAccount: boolean;
	currencies?: { here: string; account: string };
}

export interface Merge {
	/** Undefined where there is nothing to ask. */
	concerns: MergeConcerns | undefined;
	accept(): Promise<void>;
}

export function hasOwnData({ head: { digest } }: Ledger): boolean {
	const { preference: _settings, ...lists } = digest.standing;
	return digest.entryCount > 0 || Object.values(lists).some((list) => list.length > 0);
}

/** Works out what joining an account would mean. Nothing is stored or sent until `accept`. */
export async function prepareMerge(
	ledger: Ledger,
	accountId: string,
	call: Call,
	sealer: Sealer
): Promise<Merge> {
	const earlier = progressOf(ledger.head)?.accountId;
	const adopted: AnyRecord[] = [];
	let currencies: MergeConcerns['currencies'];
	if (earlier !== accountId) {
		const { blob } = await call('readBlob', {
			id: sealer.blobId({ kind: 'preference', id: 'currency' }),
		});
		const record = (await sealer.open(blob))?.record;
		const here = storedPreferences(ledger.head.digest).currency;
		if (record?.kind === 'preference' && record.id === 'currency') {
			// The account's currency stands, however recently this device's was chosen.
			adopted.push(record);
			if (here && here !== record.value) currencies = { here, account: record.value };
		}
	}
	const otherAccount = earlier !== undefined && earlier !== accountId;
	return {
		concerns:
			hasOwnData(ledger) && (otherAccount || currencies)
				? { otherAccount, currencies }
				: undefined,
		accept: () =>
			ledger.commit(({ head }) => ({
				pulled: adopted,
				sync: progressOnJoining(head, accountId),
			})),
	};
}
