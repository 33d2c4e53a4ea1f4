import { makeGrant } from '@/sync/account-key';
import { toBytes } from '@/sync/cipher';
import { countUnsent } from '@/sync/outbox';
import { makeRecovery } from '@/sync/recovery';
import type { Device, ResponseOf } from '@/sync/wire';

import { ledger } from './book';
import { currentSession, requireSession, storeIdentity } from './session';
import { eraseThisDevice } from './settings';
import { updateProgress } from './sync-progress';

export function unsentChanges(): Promise<number> {
	return countUnsent(ledger());
}

export async function listDevices(): Promise<ResponseOf<'listDevices'>> {
	return (await requireSession()).call('listDevices', {});
}

/** Seals the key to the very public key whose check words the user has compared. */
export async function approveDevice({ id, publicKey }: Device): Promise<void> {
	const { identity, call } = await requireSession();
	await call('approve', {
		deviceId: id,
		grant: await makeGrant(toBytes(identity.accountKey), publicKey),
	});
}

export async function turnAway(how: 'deny' | 'removeDevice', { id }: Device): Promise<void> {
	await (await requireSession()).call(how, { deviceId: id });
}

export async function replaceRecoveryWords(): Promise<string[]> {
	const { identity, call } = await requireSession();
	const { words, recovery } = await makeRecovery(toBytes(identity.accountKey));
	await call('setRecovery', recovery);
	return words;
}

/** Works offline too: the token is dropped here at once, and unused it expires on the server. */
async function leave(forget: boolean): Promise<void> {
	const session = await currentSession();
	if (!session) return;
	await storeIdentity({ ...session.identity, token: null });
	session.call('signOut', { forget }).catch(() => {});
}

/** Keeps the data and the key, so that the passkey alone signs this device in again. */
export async function signOut(): Promise<void> {
	await updateProgress(() => ({ session: 'closed' }));
	await leave(false);
}

export async function leaveAndErase(): Promise<void> {
	// Nothing may stand in the way of deleting, not even a secure store that cannot be read.
	await leave(true).catch(() => {});
	await eraseThisDevice();
}

/** Other devices keep their data, and are signed out. */
export async function deleteAccount(): Promise<void> {
	const { identity, call } = await requireSession();
	await call('deleteAccount', {});
	await storeIdentity({ ...identity, token: null });
}
