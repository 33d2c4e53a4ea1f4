import { progressOf, type SyncProgress } from '@/sync/progress';

import { commit } from './book';

/** Writes nothing on a device that has never signed in, or where `update` returns nothing. */
export function updateProgress(
	update: (progress: SyncProgress) => Partial<SyncProgress> | undefined
): Promise<void> {
	return commit(({ head }) => {
		const progress = progressOf(head);
		const changes = progress && update(progress);
		return changes ? { sync: { ...progress, ...changes } } : {};
	});
}

/** Has Home ask for sign-in, unless the user signed out or has already seen the prompt. */
export function noteLostSession(): Promise<void> {
	return updateProgress(({ session }) => (session === 'open' ? { session: 'lost' } : undefined));
}
