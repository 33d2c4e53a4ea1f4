import { progressOf, type SyncProgress } from '@/sync/progress';

import { commit } from './book';

/** Does nothing on a device that has never signed in. */
export function updateProgress(
	update: (progress: SyncProgress) => Partial<SyncProgress>
): Promise<void> {
	return commit(({ head }) => {
		const progress = progressOf(head);
		return progress ? { sync: { ...progress, ...update(progress) } } : {};
	});
}

/** Has Home ask for sign-in, unless the user signed out or has already seen the prompt. */
export function noteLostSession(): Promise<void> {
	return updateProgress(({ session }) => (session === 'open' ? { session: 'lost' } : {}));
}
