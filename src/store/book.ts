import { create } from 'zustand';

import { openDeviceLedger } from '@/db/device-ledger';
import { EMPTY_HEAD, type Head } from '@/db/head';
import type { Action, Ledger } from '@/db/ledger';
import { explain } from '@/domain/checked';
import { findCurrency } from '@/domain/money/currencies';
import { type Notation, notationFor } from '@/domain/money/notation';
import { type Preferences, storedPreferences, type Tier, tierOf } from '@/domain/settings';
import { readRegion } from '@/services/region';
import type { Region } from '@/services/region-types';

/** What is stored, as screens read it. It changes only after a write has succeeded. */
export interface Book extends Preferences, Pick<Head, 'digest' | 'device' | 'sync' | 'epoch'> {
	status: 'opening' | 'open' | 'failed';
	problem: string | null;
	region: Region;
	notation: Notation;
	tier: Tier;
}

function derive(
	{ digest, device, sync, epoch }: Head,
	region: Region,
	shown?: Book
): Omit<Book, 'status' | 'problem'> {
	const {
		currency = findCurrency(region.currency)?.code ?? 'USD',
		weekStart = region.weekStart,
	} = storedPreferences(digest);
	const notation =
		shown?.currency === currency && shown.region === region
			? shown.notation
			: notationFor(region.locale, currency, region);
	return {
		digest,
		device,
		sync,
		epoch,
		region,
		currency,
		weekStart,
		notation,
		tier: tierOf(device),
	};
}

export const useBook = create<Book>(() => ({
	status: 'opening',
	problem: null,
	...derive(EMPTY_HEAD, readRegion()),
}));

let opened: Ledger | undefined;

export function ledger(): Ledger {
	if (!opened) throw new Error('The ledger is not open');
	return opened;
}

/** The single write path: taps, answers, recurring rules and sync all end here. */
export function commit(action: Action): Promise<void> {
	return ledger().commit(action);
}

async function eraseOutside(): Promise<void> {
	const { eraseBelongings } = await import('@/services/belongings');
	await eraseBelongings();
}

export async function openBook(): Promise<void> {
	try {
		const current = await openDeviceLedger(eraseOutside);
		const region = readRegion();
		const show = (): void =>
			useBook.setState((shown) => ({
				status: 'open',
				...derive(current.head, region, shown),
			}));
		opened = current;
		current.subscribe(show);
		show();
	} catch (error) {
		const problem = explain(error, 'Your saved data could not be opened.');
		useBook.setState({ status: 'failed', problem });
	}
}
