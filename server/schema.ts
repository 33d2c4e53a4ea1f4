import {
	index,
	integer,
	primaryKey,
	sqliteTable,
	text,
	uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Grant } from '../src/sync/wire';

export const accounts = sqliteTable('accounts', {
	/** The passkey's user handle: a hash of the account key, chosen by the first device. */
	id: text().primaryKey(),
	plus: integer({ mode: 'boolean' }).notNull().default(false),
	recoveryHash: text().notNull(),
	wrappedKey: text().notNull(),
	/** The last sequence number given to a blob. */
	sequence: integer().notNull().default(0),
	bytes: integer().notNull().default(0),
});

const owner = { onDelete: 'cascade' } as const;

export const passkeys = sqliteTable(
	'passkeys',
	{
		id: text().primaryKey(),
		accountId: text()
			.notNull()
			.references(() => accounts.id, owner),
		publicKey: text().notNull(),
		counter: integer().notNull(),
	},
	(table) => [index('passkeys_account').on(table.accountId)]
);

export const devices = sqliteTable(
	'devices',
	{
		id: text().primaryKey(),
		accountId: text()
			.notNull()
			.references(() => accounts.id, owner),
		name: text().notNull(),
		publicKey: text().notNull(),
		secretHash: text().notNull(),
		approved: integer({ mode: 'boolean' }).notNull(),
		tokenHash: text().unique(),
		sessionEndsAt: integer().notNull(),
		/** The approval request, while there is one. */
		code: text(),
		requestEndsAt: integer(),
		denied: integer({ mode: 'boolean' }).notNull().default(false),
		grant: text({ mode: 'json' }).$type<Grant>(),
	},
	(table) => [index('devices_account').on(table.accountId)]
);

export const challenges = sqliteTable('challenges', {
	value: text().primaryKey(),
	endsAt: integer().notNull(),
});

export const blobs = sqliteTable(
	'blobs',
	{
		accountId: text()
			.notNull()
			.references(() => accounts.id, owner),
		id: text().notNull(),
		sequence: integer().notNull(),
		updatedAt: integer().notNull(),
		deleted: integer({ mode: 'boolean' }).notNull(),
		size: integer().notNull(),
		ciphertext: text().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.accountId, table.id] }),
		uniqueIndex('blobs_sequence').on(table.accountId, table.sequence),
	]
);
