import type { Draft, Preference } from '@/domain/records';
import { type Preferences, storedPreferences } from '@/domain/settings';

import { commit, ledger, useBook } from './book';
import { notify } from './notices';

/** Ends the guide, and fixes the locale's currency and week start as defaults nobody chose. */
export function finishWelcome(): Promise<void> {
	const { currency, weekStart } = useBook.getState();
	const unchosen = { kind: 'preference', updatedAt: 0, deletedAt: null } as const;
	const defaults: Preference[] = [
		{ ...unchosen, id: 'currency', value: currency },
		{ ...unchosen, id: 'weekStart', value: weekStart },
	];
	return commit(({ head }) => ({
		derive: defaults.filter(({ id }) => !(id in storedPreferences(head.digest))),
		device: { welcomeSeen: true },
	}));
}

export function choosePreference<K extends keyof Preferences>(
	id: K,
	value: Preferences[K]
): Promise<void> {
	return commit(() => ({ save: [{ kind: 'preference', id, value } as Draft<Preference>] }));
}

export function setCountdown(countdownEnabled: boolean): Promise<void> {
	return commit(() => ({ device: { countdownEnabled } }));
}

export async function eraseThisDevice(): Promise<void> {
	// An Undo left on show would write a deleted entry back.
	notify(null);
	await ledger().erase();
}
