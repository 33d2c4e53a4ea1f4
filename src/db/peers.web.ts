import { Refusal } from '@/domain/checked';

import { HEAD_KEY } from './head';
import type { Peers } from './ledger';
import { KEY_PREFIX } from './storage';

const WRITE_LOCK = `${KEY_PREFIX}write`;
const REVISION_LOCK = `${KEY_PREFIX}revision/`;

let releaseRevision: (() => void) | undefined;

/**
 * Tabs take turns through a Web Lock. That alone is not enough: a tab's view of localStorage can
 * lag behind the lock. So each tab also holds a lock named after the revision that it last wrote,
 * and the next writer waits until it can see that revision.
 */
export const peers: Peers | undefined = {
	async exclusively(job) {
		if (!isSecureContext)
			throw new Refusal(
				'Saving needs a secure address. Open the app over HTTPS or on localhost.'
			);
		return navigator.locks.request(WRITE_LOCK, async () => {
			const { held = [] } = await navigator.locks.query();
			const revisions = held.flatMap(({ name }) =>
				name?.startsWith(REVISION_LOCK) ? Number(name.slice(REVISION_LOCK.length)) : []
			);
			return job(Math.max(0, ...revisions));
		});
	},

	wrote(revision) {
		return new Promise((granted) => {
			void navigator.locks.request(REVISION_LOCK + revision, { mode: 'shared' }, () => {
				releaseRevision?.();
				granted();
				return new Promise<void>((release) => (releaseRevision = release));
			});
		});
	},

	async pause(attempt) {
		if (attempt >= 100)
			throw new Refusal(
				'The data changed in another tab. Close the other tabs and reload this one.'
			);
		await new Promise((resume) => setTimeout(resume, 10));
	},

	onWrite(listener) {
		window.addEventListener('storage', ({ key }) => key === HEAD_KEY && listener());
	},
};
