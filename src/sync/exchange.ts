import type { Change } from '@/db/change';
import type { Ledger, View } from '@/db/ledger';
import type { AnyRecord } from '@/domain/records';
import { correctionsFor } from '@/domain/recurring';

import type { Call } from './client';
import { readOutbox, sameRecord } from './outbox';
import { fromTheStart, progressOf, type SyncProgress } from './progress';
import type { Payload } from './record-schema';
import type { Sealer } from './sealing';
import { LIMITS, type SealedBlob } from './wire';

/** Blobs opened or sealed between two chances for the screen to draw. */
const SLICE = 100;
const CORRECTIONS_A_WRITE = 2000;
const SET_ASIDE_LIMIT = 1000;

export interface ExchangeOptions {
	ledger: Ledger;
	call: Call;
	sealer: Sealer;
	accountId: string;
	appVersion: string;
	readPhoto: (id: string) => Promise<string | null>;
	writePhoto: (id: string, base64: string) => Promise<void>;
	breathe: () => Promise<void>;
}

/** The latest stamp wins. On equal stamps the server's version stands, as it does on the server. */
function replaces(remote: AnyRecord, local: AnyRecord | undefined): boolean {
	return !local || (remote.updatedAt >= local.updatedAt && !sameRecord(remote, local));
}

/** One round with the server: pull, then push. It may stop anywhere and be run again. */
export class Exchange {
	constructor(private readonly options: ExchangeOptions) {}

	async run(): Promise<void> {
		const { appVersion } = this.options;
		const { setAside, setAsideBy } = this.progress();
		if (setAside.length > 0 && setAsideBy !== appVersion)
			await this.advance(() => ({ sync: { cursor: 0, setAside: [] } }));
		await this.pull();
		await this.correctRecurring();
		await this.push();
	}

	/** Throws once the data has been erased or moved to another account, which ends the round. */
	private progress(head = this.options.ledger.head): SyncProgress {
		const progress = progressOf(head);
		if (progress?.accountId !== this.options.accountId)
			throw new Error('The account has changed');
		return progress;
	}

	/** Stores records together with the progress that covers them. */
	private advance(
		step: (progress: SyncProgress, view: View) => Promise<Step> | Step
	): Promise<void> {
		return this.options.ledger.commit(async (view) => {
			const progress = this.progress(view.head);
			const { sync, ...change } = await step(progress, view);
			return { ...change, sync: { ...progress, ...sync } };
		});
	}

	private async inSlices<T, R>(items: readonly T[], work: (item: T) => Promise<R>): Promise<R[]> {
		const results: R[] = [];
		for (let at = 0; at < items.length; at += SLICE) {
			if (at > 0) await this.options.breathe();
			results.push(...(await Promise.all(items.slice(at, at + SLICE).map(work))));
		}
		return results;
	}

	private async pull(): Promise<void> {
		for (;;) {
			const { cursor } = this.progress();
			const page = await this.options.call('pull', { cursor });
			if (page.newest < cursor) {
				// The server has been restored from a backup, and lacks what this device has.
				await this.advance((_progress, { head }) => ({ sync: fromTheStart(head) }));
				continue;
			}
			if (page.cursor > cursor) await this.takeIn(page.blobs, page.cursor);
			if (page.cursor <= cursor || page.cursor >= page.newest) return;
		}
	}

	private async takeIn(blobs: readonly unknown[], cursor: number): Promise<void> {
		const { sealer, appVersion, writePhoto } = this.options;
		const payloads = await this.inSlices(blobs, (blob) => sealer.open(blob));
		const ids = blobs.map((blob) =>
			String((blob as Partial<SealedBlob> | null)?.id).slice(0, 43)
		);
		const readable = payloads.filter((payload): payload is Payload => payload !== undefined);
		await this.advance(async (progress, view) => {
			const history = await view.history();
			const pulled: AnyRecord[] = [];
			for (const { record, photo } of readable) {
				if (!replaces(record, history.find(record.kind, record.id))) continue;
				if (photo && record.kind === 'goal' && record.photoId)
					await writePhoto(record.photoId, photo);
				pulled.push(record);
			}
			const setAside = [
				...progress.setAside.filter((id) => !ids.includes(id)),
				...ids.filter((_id, index) => !payloads[index]),
			];
			const touchesRules = pulled.some(
				(record) =>
					record.kind === 'rule' ||
					(record.kind === 'entry' && record.source === 'recurring')
			);
			return {
				pulled,
				sync: {
					cursor,
					setAside: setAside.slice(0, SET_ASIDE_LIMIT),
					setAsideBy: appVersion,
					rulesUnchecked: progress.rulesUnchecked || touchesRules,
				},
			};
		});
	}

	/** Runs only once the pull is complete, so that it judges by the latest rules. */
	private async correctRecurring(): Promise<void> {
		while (this.progress().rulesUnchecked) {
			await this.advance(async (_progress, view) => {
				const history = await view.history();
				const corrections = correctionsFor(history.all('entry'), (id) =>
					history.find('rule', id)
				);
				return {
					derive: corrections.slice(0, CORRECTIONS_A_WRITE),
					sync: { rulesUnchecked: corrections.length > CORRECTIONS_A_WRITE },
				};
			});
		}
	}

	private async seal(record: AnyRecord): Promise<SealedBlob> {
		const photoId = record.kind === 'goal' && record.deletedAt === null && record.photoId;
		return this.options.sealer.seal(
			record,
			(photoId && (await this.options.readPhoto(photoId))) || undefined
		);
	}

	private async push(): Promise<void> {
		const { ledger, call } = this.options;
		let { sent, cursor } = this.progress();
		for (;;) {
			const { records, next } = await readOutbox(ledger, sent, this.progress());
			if (next === sent) break;
			sent = next;
			if (records.length === 0) continue;
			for (const blobs of batchesOf(
				await this.inSlices(records, (record) => this.seal(record))
			)) {
				const { before, after } = await call('push', { blobs });
				// With nobody else's blob in between, there is no need to pull our own back.
				if (before === cursor) cursor = after;
			}
			await this.advance(() => ({ sync: { sent, cursor } }));
		}
		if (sent > this.progress().sent) await this.advance(() => ({ sync: { sent } }));
	}
}

interface Step extends Pick<Change, 'pulled' | 'derive'> {
	sync: Partial<SyncProgress>;
}

function batchesOf(blobs: readonly SealedBlob[]): SealedBlob[][] {
	const batches: SealedBlob[][] = [];
	let size = 0;
	for (const blob of blobs) {
		const batch = batches.at(-1);
		size += blob.ciphertext.length;
		// Half the body limit leaves room for everything around the ciphertexts.
		if (batch && batch.length < LIMITS.batchBlobs && size <= LIMITS.bodyBytes / 2) {
			batch.push(blob);
		} else {
			batches.push([blob]);
			size = blob.ciphertext.length;
		}
	}
	return batches;
}
