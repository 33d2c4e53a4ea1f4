import { type Change, headAfter, needsHistory, rowsOf } from './change';
import { EMPTY_HEAD, type Head, HEAD_KEY, logLength, readHead, writeHead } from './head';
import { History } from './history';
import { appendToPages, readPage } from './pages';
import type { Row } from './rows';
import { KEY_PREFIX, type KeyValueStore, Unreadable } from './storage';

/** The tail moves to the pages once it has this many rows. */
const TAIL_ROWS = 32;
const TAIL_LIMIT = 1500;

/** Keeps apart several running copies of the app that share one store, as browser tabs do. */
export interface Peers {
	/** Runs `job` while no other copy does, telling it the newest revision that any has written. */
	exclusively<T>(job: (newestRevision: number) => Promise<T>): Promise<T>;
	wrote(revision: number): void;
	/** Waits a moment for another copy's write to arrive. Rejects after too many attempts. */
	pause(attempt: number): Promise<void>;
	onWrite(listener: () => void): void;
}

export interface LedgerOptions {
	store: KeyValueStore;
	now: () => number;
	/** Removes what lives outside the store (photos, keys) when all data is deleted. */
	eraseOutside: () => Promise<void>;
	peers?: Peers;
}

/** What an action sees. Nothing else writes between its reading this and its change being stored. */
export interface View {
	head: Head;
	history(): Promise<History>;
}

export type Action = (view: View) => Change | Promise<Change>;

/**
 * The local store: an append-only log of record versions in pages, and a head that holds the
 * newest rows and a digest. Starting reads the head and saving writes it, so neither slows down as
 * the log grows. docs/storage.md has the format.
 */
export class Ledger {
	head: Head = EMPTY_HEAD;
	private history = new History();
	private queue: Promise<unknown> = Promise.resolve();
	private readonly listeners = new Set<() => void>();

	private constructor(private readonly options: LedgerOptions) {}

	/** Rejects, having written nothing, if the stored data is unreadable or of a newer format. */
	static async open(options: LedgerOptions): Promise<Ledger> {
		const ledger = new Ledger(options);
		ledger.head = await readHead(options.store);
		if (ledger.head.erasing) await ledger.write(async () => {});
		// A failure here changes nothing, and comes up again at the next write.
		options.peers?.onWrite(
			() => void ledger.inTurn(() => ledger.followPeers()).catch(() => {})
		);
		return ledger;
	}

	/** Calls `listener` after each change of `head`. Returns the function that stops it. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	/** Stores an action's change in one atomic write, and only then shows it in `head`. */
	commit(action: Action): Promise<void> {
		return this.write(async () => {
			const change = await action({ head: this.head, history: () => this.catchUp() });
			if (needsHistory(change)) await this.catchUp();
			const rows = rowsOf(change, this.history, this.options.now());
			if (rows.length === 0 && !change.device && change.sync === undefined) return;
			const next = headAfter(await this.withShortTail(), change, rows, this.history);
			await this.replaceHead(next, rows);
		});
	}

	/** The history, if it has been read to the end. */
	loadedHistory(): History | undefined {
		return this.history.length === logLength(this.head) ? this.history : undefined;
	}

	/** Reads the history a page at a time, so that a save never waits for all of it. */
	async loadHistory(betweenPages?: () => Promise<void>): Promise<History> {
		while (!this.loadedHistory()) {
			await this.inTurn(() => this.replayPage());
			await betweenPages?.();
		}
		return this.history;
	}

	/** The rows from position `from` of the log: up to a page of them, and none at its end. */
	readLog(from: number): Promise<Row[]> {
		return this.inTurn(() => this.rowsFrom(from));
	}

	/** Deletes all data on this device. It writes no tombstones. */
	erase(): Promise<void> {
		return this.write(async () => {
			await this.replaceHead({ ...EMPTY_HEAD, epoch: this.head.epoch + 1, erasing: true });
			await this.finishErasing();
		});
	}

	private inTurn<T>(job: () => Promise<T>): Promise<T> {
		const result = this.queue.then(job);
		this.queue = result.catch(() => {});
		return result;
	}

	private write(job: () => Promise<void>): Promise<void> {
		const { peers } = this.options;
		const run = async (): Promise<void> => {
			if (this.head.erasing) await this.finishErasing();
			await job();
		};
		// Without peers the head is never read again: iOS would hand back a write that had failed.
		if (!peers) return this.inTurn(run);
		return this.inTurn(() =>
			peers.exclusively(async (newestRevision) => {
				await this.adoptStoredHead(peers, newestRevision);
				await run();
			})
		);
	}

	private async followPeers(): Promise<void> {
		const stored = await readHead(this.options.store);
		if (stored.revision > this.head.revision) this.show(stored);
	}

	private async adoptStoredHead(peers: Peers, newestRevision: number): Promise<void> {
		let stored = await readHead(this.options.store);
		for (let attempt = 0; stored.revision < newestRevision; attempt += 1) {
			await peers.pause(attempt);
			stored = await readHead(this.options.store);
		}
		if (stored.revision !== this.head.revision) this.show(stored);
	}

	private async replaceHead(head: Head, added: readonly Row[] = []): Promise<void> {
		const next = { ...head, revision: this.head.revision + 1 };
		await writeHead(this.options.store, next);
		this.loadedHistory()?.replay(added);
		this.options.peers?.wrote(next.revision);
		this.show(next);
	}

	private show(head: Head): void {
		if (head.epoch !== this.head.epoch) this.history = new History();
		this.head = head;
		for (const listener of this.listeners) listener();
	}

	/** The head with a long tail moved to the pages. The stored head still has those rows. */
	private async withShortTail(): Promise<Head> {
		const { head } = this;
		if (head.tail.length < TAIL_ROWS) return head;
		try {
			await appendToPages(this.options.store, head.paged, head.tail);
		} catch (error) {
			// A damaged last page must not stop logging while the head has room.
			if (error instanceof Unreadable && head.tail.length < TAIL_LIMIT) return head;
			throw error;
		}
		return { ...head, paged: logLength(head), tail: [] };
	}

	private async rowsFrom(from: number): Promise<Row[]> {
		const { paged, tail } = this.head;
		return from < paged ? readPage(this.options.store, from, paged) : tail.slice(from - paged);
	}

	private async replayPage(): Promise<void> {
		this.history.replay(await this.rowsFrom(this.history.length));
	}

	private async catchUp(): Promise<History> {
		while (!this.loadedHistory()) await this.replayPage();
		return this.history;
	}

	private async finishErasing(): Promise<void> {
		const { store, eraseOutside } = this.options;
		for (const key of await store.getAllKeys()) {
			if (key.startsWith(KEY_PREFIX) && key !== HEAD_KEY) await store.removeItem(key);
		}
		await eraseOutside();
		await this.replaceHead({ ...this.head, erasing: false });
	}
}
