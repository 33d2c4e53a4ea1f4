import { Database as Sqlite } from 'bun:sqlite';
import path from 'node:path';

import { and, between, eq, gt, lte, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/bun-sqlite';
import { migrate } from 'drizzle-orm/bun-sqlite/migrator';

import { LIMITS, type SealedBlob } from '../src/sync/wire';
import { accounts, blobs, challenges, devices, passkeys } from './schema';

export type Account = typeof accounts.$inferSelect;
export type DeviceRow = typeof devices.$inferSelect;
export type PasskeyRow = typeof passkeys.$inferSelect;

const { placeholder: given } = sql;
const BLOB = {
	id: blobs.id,
	updatedAt: blobs.updatedAt,
	deleted: blobs.deleted,
	ciphertext: blobs.ciphertext,
};
const inAccount = eq(blobs.accountId, given('accountId'));

/** All of the server's SQL. `:memory:` gives the stand-in that tests use. */
export class Database {
	private readonly sqlite: Sqlite;
	private readonly db;
	/** The statements of push and pull, prepared once. */
	private readonly hot;

	constructor(file: string) {
		this.sqlite = new Sqlite(file, { create: true });
		// FULL puts each commit on disk before it returns; secure_delete overwrites what is deleted.
		this.sqlite.run(
			'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY'
		);
		const db = (this.db = drizzle(this.sqlite));
		migrate(db, { migrationsFolder: path.join(import.meta.dir, 'migrations') });
		this.sqlite.run('PRAGMA foreign_keys = ON');
		// Request counts matter for a minute, so they are not worth a write to disk.
		this.sqlite.run(
			'CREATE TEMP TABLE requests (caller TEXT, minute INTEGER, count INTEGER, PRIMARY KEY (minute, caller))'
		);

		const oneBlob = and(inAccount, eq(blobs.id, given('id')));
		const fresh = {
			sequence: given('sequence'),
			updatedAt: given('updatedAt'),
			deleted: given('deleted'),
			size: given('size'),
			ciphertext: given('ciphertext'),
		};
		const replace = Object.fromEntries(
			Object.keys(fresh).map((column) => [column, sql.raw(`excluded.${column}`)])
		);
		this.hot = {
			account: db
				.select()
				.from(accounts)
				.where(eq(accounts.id, given('id')))
				.prepare(),
			byToken: db
				.select()
				.from(devices)
				.where(eq(devices.tokenHash, given('hash')))
				.prepare(),
			blob: db.select(BLOB).from(blobs).where(oneBlob).prepare(),
			version: db
				.select({ updatedAt: blobs.updatedAt, size: blobs.size })
				.from(blobs)
				.where(oneBlob)
				.prepare(),
			put: db
				.insert(blobs)
				.values({ accountId: given('accountId'), id: given('id'), ...fresh })
				.onConflictDoUpdate({ target: [blobs.accountId, blobs.id], set: replace })
				.prepare(),
			advance: db
				.update(accounts)
				.set({ sequence: sql`${given('sequence')}`, bytes: sql`${given('bytes')}` })
				.where(eq(accounts.id, given('id')))
				.prepare(),
			sizes: db
				.select({ sequence: blobs.sequence, size: blobs.size })
				.from(blobs)
				.where(and(inAccount, gt(blobs.sequence, given('cursor'))))
				.orderBy(blobs.sequence)
				.limit(LIMITS.batchBlobs)
				.prepare(),
			range: db
				.select(BLOB)
				.from(blobs)
				.where(and(inAccount, between(blobs.sequence, given('first'), given('last'))))
				.orderBy(blobs.sequence)
				.prepare(),
		};
	}

	close(): void {
		this.sqlite.close();
	}

	/** Runs `work` whole, or not at all if it throws. */
	atomically<T>(work: () => T): T {
		return this.sqlite.transaction(work).immediate();
	}

	/** Counts a request, and returns how many the caller has made in this minute. */
	countRequest(caller: string, minute: number): number {
		this.sqlite.query('DELETE FROM requests WHERE minute < ?').run(minute);
		const counting =
			'INSERT INTO requests VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET count = count + 1 RETURNING count';
		return this.sqlite.query<{ count: number }, [string, number]>(counting).get(caller, minute)!
			.count;
	}

	addChallenge(value: string, now: number, endsAt: number): void {
		this.atomically(() => {
			this.db.delete(challenges).where(lte(challenges.endsAt, now)).run();
			this.db.insert(challenges).values({ value, endsAt }).run();
		});
	}

	/** Whether the challenge was open. It is not any more. */
	takeChallenge(value: string, now: number): boolean {
		const taken = this.db
			.delete(challenges)
			.where(eq(challenges.value, value))
			.returning()
			.get();
		return taken !== undefined && taken.endsAt > now;
	}

	account(id: string): Account | undefined {
		return this.hot.account.get({ id });
	}

	addAccount(account: typeof accounts.$inferInsert, passkey: PasskeyRow): void {
		this.db.insert(accounts).values(account).run();
		this.db.insert(passkeys).values(passkey).run();
	}

	updateAccount(id: string, changes: Partial<Account>): void {
		this.db.update(accounts).set(changes).where(eq(accounts.id, id)).run();
	}

	/** Its passkeys, devices and blobs go with it, from the write-ahead log too. */
	deleteAccount(id: string): void {
		this.db.delete(accounts).where(eq(accounts.id, id)).run();
		this.sqlite.run('PRAGMA wal_checkpoint(TRUNCATE)');
	}

	passkey(id: string): PasskeyRow | undefined {
		return this.db.select().from(passkeys).where(eq(passkeys.id, id)).get();
	}

	setPasskeyCounter(id: string, counter: number): void {
		this.db.update(passkeys).set({ counter }).where(eq(passkeys.id, id)).run();
	}

	deviceByToken(hash: string): DeviceRow | undefined {
		return this.hot.byToken.get({ hash });
	}

	devicesOf(accountId: string): DeviceRow[] {
		return this.db.select().from(devices).where(eq(devices.accountId, accountId)).all();
	}

	addDevice(device: typeof devices.$inferInsert): void {
		this.db.insert(devices).values(device).run();
	}

	updateDevice(id: string, changes: Partial<DeviceRow>): void {
		this.db.update(devices).set(changes).where(eq(devices.id, id)).run();
	}

	deleteDevice(id: string): void {
		this.db.delete(devices).where(eq(devices.id, id)).run();
	}

	blob(accountId: string, id: string): SealedBlob | undefined {
		return this.hot.blob.get({ accountId, id });
	}

	blobVersion(accountId: string, id: string): { updatedAt: number; size: number } | undefined {
		return this.hot.version.get({ accountId, id });
	}

	putBlob(accountId: string, blob: SealedBlob, sequence: number, size: number): void {
		this.hot.put.run({ ...blob, accountId, sequence, size });
	}

	advanceAccount(id: string, sequence: number, bytes: number): void {
		this.hot.advance.run({ id, sequence, bytes });
	}

	/** The sizes of the next batch of blobs after `cursor`, without reading their ciphertext. */
	blobSizes(accountId: string, cursor: number): { sequence: number; size: number }[] {
		return this.hot.sizes.all({ accountId, cursor });
	}

	blobsBetween(accountId: string, first: number, last: number): SealedBlob[] {
		return this.hot.range.all({ accountId, first, last });
	}
}
