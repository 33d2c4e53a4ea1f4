import { createHash, randomBytes } from 'node:crypto';

import { HTTPException } from 'hono/http-exception';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';

import type { CallName, CALLS, RequestOf, ResponseOf } from '../src/sync/wire';
import type { Database, DeviceRow } from './database';
import type { Settings } from './settings';

export const MINUTE = 60_000;

export interface Services {
	db: Database;
	settings: Settings;
	now: () => number;
}

/** Handlers for the named calls. Those that need a session are given its device. */
export type Handlers<Names extends CallName> = {
	[N in Names]: (
		request: RequestOf<N>,
		caller: (typeof CALLS)[N]['access'] extends 'anyone' ? undefined : DeviceRow
	) => ResponseOf<N> | Promise<ResponseOf<N>>;
};

/** The message goes to the caller, and the app shows it to the user. */
export function refuse(status: ClientErrorStatusCode, message: string): never {
	throw new HTTPException(status, { message });
}

export function randomId(): string {
	return randomBytes(32).toString('base64url');
}

/** Tokens, device secrets and recovery proofs are random, so a plain hash protects them. */
export function hashOf(secret: string): string {
	return createHash('sha256').update(secret).digest('base64url');
}
