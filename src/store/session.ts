import { create } from 'zustand';

import { Refusal } from '@/domain/checked';
import { syncServerUrl } from '@/services/network';
import { readVault, writeVault } from '@/services/vault';
import { type Call, CallFailure, connect, type SyncServer } from '@/sync/client';
import type { Candidate, Identity } from '@/sync/enrolment';
import { progressOf } from '@/sync/progress';

import { useBook } from './book';
import { noteLostSession } from './sync-progress';

interface SessionState {
	/** Undefined until the secure store has been read. */
	identity?: Identity | null;
	/** This device's sign-in, while it waits for approval. */
	request?: { candidate: Candidate; code: string };
}

export const useSession = create<SessionState>(() => ({}));

export const NO_SERVER = 'This build of the app has no sync server.';

export function syncServer(): SyncServer {
	const url = syncServerUrl();
	if (!url) throw new Refusal(NO_SERVER);
	return { url, fetch: (address, init) => fetch(address, init) };
}

/** Reads the secure store afresh, since another browser tab may have signed in or out. */
export async function loadIdentity(): Promise<Identity | null> {
	const stored = await readVault();
	const identity = stored === null ? null : (JSON.parse(stored) as Identity);
	if (stored !== JSON.stringify(useSession.getState().identity))
		useSession.setState({ identity });
	return identity;
}

export async function storeIdentity(identity: Identity): Promise<void> {
	await writeVault(JSON.stringify(identity));
	useSession.setState({ identity });
}

/** A key can outlive its data (an iOS reinstall) and data its key (a restored backup). Signed in takes both. */
function isSignedIn(
	identity: Identity | null | undefined,
	sync: unknown
): identity is Identity & { token: string } {
	return Boolean(identity?.token) && identity?.accountId === progressOf({ sync })?.accountId;
}

export function useSignedIn(): boolean {
	return isSignedIn(
		useSession((session) => session.identity),
		useBook((book) => book.sync)
	);
}

/** The signed-in identity and its calls, or undefined. A 401 on any of them ends the session here too. */
export async function currentSession(): Promise<{ identity: Identity; call: Call } | undefined> {
	const identity = await loadIdentity();
	if (!isSignedIn(identity, useBook.getState().sync)) return undefined;
	const call = connect(syncServer(), identity.token);
	const watch = async (error: unknown): Promise<never> => {
		if (
			error instanceof CallFailure &&
			error.status === 401 &&
			(await loadIdentity())?.token === identity.token
		) {
			await storeIdentity({ ...identity, token: null });
			await noteLostSession();
		}
		throw error;
	};
	return { identity, call: (name, request) => call(name, request).catch(watch) };
}

export async function requireSession(): Promise<{ identity: Identity; call: Call }> {
	const session = await currentSession();
	if (!session) throw new Refusal('You are signed out. Sign in again first.');
	return session;
}
