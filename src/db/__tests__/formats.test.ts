import { expect, test } from 'bun:test';

import { MemoryStore } from '../../../scripts/memory-store';
import { openLedger } from '../../../testing/ledger';
import { anEntry } from '../../../testing/records';
import { totalOf } from '../../domain/entries';
import { storedPreferences } from '../../domain/settings';
// Never regenerate this file: it stands for the phones of people who used format 1.
import format1 from './fixtures/format-1.json';

test('data stored in format 1 opens whole, and takes new entries', async () => {
	const store = new MemoryStore(new Map(Object.entries(format1)));
	const ledger = await openLedger(store);
	const { digest, device, sync } = ledger.head;
	const history = await ledger.loadHistory();

	expect([history.all('entry').length, history.entries().length, digest.entryCount]).toEqual([
		510, 509, 509,
	]);
	expect([digest.totals.all, totalOf(history.entries()).toFixed()]).toEqual([
		'15697370',
		'15697370',
	]);
	expect(history.entries().filter(({ label }) => /Edited|🍕|Ramen/u.test(label))).toMatchObject([
		{ label: 'Ramen', plannedMinor: 500, decimals: 0 },
		{
			label: 'Café 🍕',
			plannedMinor: 1255,
			actualMinor: 5,
			decimals: 3,
			day: '2027-01-06',
			source: 'log',
		},
		{ label: 'Edited' },
	]);
	expect(storedPreferences(digest)).toEqual({ currency: 'EUR', weekStart: 'sun' });
	expect(digest.standing).toMatchObject({
		plan: [{ label: 'Dinner', plannedMinor: 6000 }],
		parked: [{ label: 'Jacket', amountMinor: 8000 }],
		category: { length: 4 },
		goal: [
			{ type: 'week52Big', photoId: expect.any(String) },
			{ name: 'Summer trip' },
			{ name: 'New bike' },
		],
		rule: [{ label: 'Gym', spans: [{ after: '2026-10-06', through: null }] }],
	});
	expect(device).toMatchObject({
		welcomeSeen: true,
		countdownEnabled: false,
		plusActive: true,
		mentioned: ['total/50'],
	});
	expect(sync).toMatchObject({ cursor: 7, sent: 500, enabled: true });

	await ledger.commit(() => ({ create: [anEntry()] }));
	expect((await (await openLedger(store)).loadHistory()).entries()).toHaveLength(510);
});
