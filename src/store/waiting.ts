import { Refusal } from '@/domain/checked';
import { dueWords } from '@/domain/date-words';
import { savingWords } from '@/domain/entry-words';
import { type Decimals, rescale } from '@/domain/money/amounts';
import type { Draft, Entry, Filing, ParkedItem, Plan } from '@/domain/records';
import {
	type DueChoice,
	dueAtFor,
	PARKED_FOR,
	type Waiting,
	WAITING_LIMIT,
	findWaiting,
} from '@/domain/waiting';
import { newId } from '@/services/ids';

import { useBook } from './book';
import { present } from './clock';
import { allowReminders, useReminderHealth } from './reminders';
import { commitUndoable, type Deed } from './undoable';

export const ALREADY_SETTLED = 'That one is no longer waiting.';

export interface Purchase {
	label: string;
	minor: number;
	decimals: Decimals;
}

function askingWords(at: number): string {
	return `We’ll ask: ${dueWords(at, present(), useBook.getState().region)}`;
}

function parkedItem(id: string, { label, minor, decimals }: Purchase): Draft<ParkedItem> {
	const { now } = present();
	return {
		kind: 'parked',
		id,
		label,
		amountMinor: minor,
		decimals,
		nextAskAt: now + PARKED_FOR,
		state: 'parked',
		createdAt: now,
	};
}

async function addWaiting(record: Draft<Plan | ParkedItem>, dueAt: number): Promise<void> {
	await commitUndoable(
		({
			head: {
				digest: { standing },
			},
		}) => {
			if (standing.plan.length + standing.parked.length >= WAITING_LIMIT) {
				throw new Refusal(
					`${WAITING_LIMIT} items are waiting, which is the limit. Answer or cancel one first.`
				);
			}
			return { create: [record], title: askingWords(dueAt), detail: record.label };
		}
	);
	allowReminders().catch(() => useReminderHealth.setState({ failed: true }));
}

export function planSpend({ label, minor, decimals }: Purchase, choice: DueChoice): Promise<void> {
	const moment = present();
	const dueAt = dueAtFor(choice, moment);
	return addWaiting(
		{
			kind: 'plan',
			id: newId(),
			label,
			plannedMinor: minor,
			decimals,
			dueAt,
			state: 'pending',
			createdAt: moment.now,
		},
		dueAt
	);
}

export function parkPurchase(purchase: Purchase): Promise<void> {
	const item = parkedItem(newId(), purchase);
	return addWaiting(item, item.nextAskAt);
}

/** Acts on a question if it is still open; another tab or device may have settled it meanwhile. */
function settle(id: string, decide: (item: Waiting) => Deed): Promise<void> {
	return commitUndoable(({ head }) => {
		const item = findWaiting(head.digest, id);
		return item ? { detail: item.label, ...decide(item) } : { title: ALREADY_SETTLED };
	});
}

/** `decimals` are those of `actualMinor`, and at least the item's own. */
export function answer(
	id: string,
	actualMinor: number,
	decimals: Decimals,
	filing: Filing
): Promise<void> {
	const { now, today } = present();
	return settle(id, ({ record, label, minor }) => {
		const plannedMinor = rescale(minor, record.decimals, decimals);
		const entry: Draft<Entry> = {
			kind: 'entry',
			id,
			label,
			plannedMinor,
			actualMinor,
			decimals,
			day: today,
			source: record.kind,
			createdAt: now,
			...filing,
		};
		const closed: Draft =
			record.kind === 'plan'
				? { ...record, state: 'answered' }
				: { ...record, state: actualMinor === 0 ? 'skipped' : 'bought' };
		return { save: [entry, closed], title: savingWords(entry, useBook.getState().notation) };
	});
}

/** "Still deciding" on a plan, and "Ask later" on a parked item. */
export function askLater(id: string): Promise<void> {
	return settle(id, (item) => {
		const parked = parkedItem(id, item);
		const { record } = item;
		const save: Draft[] =
			record.kind === 'plan'
				? [{ ...record, state: 'parked' }, parked]
				: [{ ...record, nextAskAt: parked.nextAskAt }];
		return { save, title: askingWords(parked.nextAskAt) };
	});
}

export function cancelWaiting(id: string): Promise<void> {
	return settle(id, ({ record }) => ({
		save: [
			record.kind === 'plan'
				? { ...record, state: 'cancelled' }
				: { ...record, deletedAt: Date.now() },
		],
		title: 'Cancelled',
	}));
}
