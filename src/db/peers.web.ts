import { Refusal } from '@/domain/checked';

import { HEAD_KEY } from './head';
import type { Peers } from './ledger';
import { KEY_PREFIX } from './storage';

const WRITE_LOCK = `${KEY_PREFIX}write`;
const REVISION_LOCK = `${KEY_PREFIX}revision/`;

/** Takes a Web Lock, and returns the function that lets it go. */
function hold(name: string, mode: LockMode): Promise<() => void> {
	return new Promise((granted, failed) => {
		navigator.locks
			.request(name, { mode }, () => new Promise<void>((release) => granted(release)))
			.catch(failed);
	});
}

/**
 * One tab at a time holds the write lock. It keeps it until another tab asks or it is hidden, so a
 * save does not wait for the browser to grant it.
 *
 * The lock alone is not enough, because a tab's view of localStorage can lag behind it. So a tab
 * that hands over first takes a lock named after the revision that it reached, and the next writer
 * waits until it can see that revision.
 */
class Tabs implements Peers {
	private readonly requests = new BroadcastChannel(WRITE_LOCK);
	private releaseWrite: (() => void) | undefined;
	private releaseRevision: (() => void) | undefined;
	private revision = 0;
	private busy = false;
	private askedFor = false;

	constructor() {
		this.requests.onmessage = () => {
			this.askedFor = true;
			this.handOverIfDue();
		};
		document.addEventListener('visibilitychange', () => this.handOverIfDue());
	}

	async exclusively<T>(job: (newestRevision: number) => Promise<T>): Promise<T> {
		this.busy = true;
		try {
			if (!this.releaseWrite) await this.takeOver();
			return await job(this.revision);
		} finally {
			this.busy = false;
			this.handOverIfDue();
		}
	}

	wrote(revision: number): void {
		this.revision = revision;
	}

	async pause(attempt: number): Promise<void> {
		if (attempt >= 100)
			throw new Refusal(
				'The data was changed outside this tab. Close any other tabs and reload this one.'
			);
		await new Promise((resume) => setTimeout(resume, 10));
	}

	onWrite(listener: () => void): void {
		window.addEventListener('storage', ({ key }) => key === HEAD_KEY && listener());
	}

	private async takeOver(): Promise<void> {
		if (!isSecureContext)
			throw new Refusal(
				'Saving needs a secure address. Open the app over HTTPS or on localhost.'
			);
		const granted = hold(WRITE_LOCK, 'exclusive');
		this.requests.postMessage(null);
		this.releaseWrite = await granted;
		for (const { name } of (await navigator.locks.query()).held ?? []) {
			if (name?.startsWith(REVISION_LOCK))
				this.revision = Math.max(this.revision, Number(name.slice(REVISION_LOCK.length)));
		}
	}

	private handOverIfDue(): void {
		const release = this.releaseWrite;
		if (!release || this.busy || !(this.askedFor || document.hidden)) return;
		[this.releaseWrite, this.askedFor] = [undefined, false];
		void hold(REVISION_LOCK + this.revision, 'shared')
			.then((releaseRevision) => {
				this.releaseRevision?.();
				this.releaseRevision = releaseRevision;
			})
			.finally(release);
	}
}

export const peers: Peers | undefined = new Tabs();
