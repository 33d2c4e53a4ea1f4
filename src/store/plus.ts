import type { Head } from '@/db/head';
import { shiftDays } from '@/domain/calendar';
import { Refusal } from '@/domain/checked';
import { tierOf } from '@/domain/settings';
import { progressOf } from '@/sync/progress';

import { commit, useBook } from './book';
import { present } from './clock';
import { billing } from './local-billing';
import { notify } from './notices';

/** Of categories, of goals and of rules. */
const LIST_LIMIT = 100;

/** Guards a write that only Plus may make. With `adding`, also the length of that list. */
export function requirePlus({ device, digest }: Head, adding?: 'category' | 'goal' | 'rule'): void {
	if (tierOf(device) !== 'plus') throw new Refusal('This needs Plus, which is not active.');
	if (adding && digest.standing[adding].length >= LIST_LIMIT) {
		throw new Refusal(`You have ${LIST_LIMIT} of these, which is the limit. Delete one first.`);
	}
}

export function setPlus(plusActive: boolean): Promise<void> {
	const yesterday = shiftDays(present().today, -1);
	return commit(({ head }) => {
		const { device, digest } = head;
		if (device.plusActive === plusActive) return {};
		// Rules pause during a lapse, so they go on from today.
		const resumed = tierOf(device) === 'lapsed' ? digest.standing.rule : [];
		const lastAppliedOn = {
			...device.lastAppliedOn,
			...Object.fromEntries(resumed.map(({ id }) => [id, yesterday])),
		};
		const progress = progressOf(head);
		return {
			device: { plusActive, plusSeen: true, lastAppliedOn },
			sync: progress && { ...progress, plusUnsent: plusActive },
		};
	});
}

export async function buyPlus(): Promise<void> {
	if ((await billing.purchase()) === 'refused')
		throw new Refusal('The purchase was not completed, and nothing has changed.');
	await setPlus(true);
	notify({ title: 'Plus is active' });
}

/** Never takes Plus away. */
export async function restorePlus(): Promise<void> {
	if (await billing.restore()) await setPlus(true);
	else if (useBook.getState().tier !== 'plus')
		throw new Refusal(
			'No purchase was found. If you got Plus on another device, sign in first.'
		);
	notify({ title: 'Plus is active' });
}

/** Follows the billing's word at start-up. If it cannot be asked, Plus stays as it is. */
export function checkPlus(): Promise<void> {
	return billing
		.getStatus()
		.then(setPlus)
		.catch(() => {});
}
