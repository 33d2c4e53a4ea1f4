import { Refusal } from '@/domain/checked';
import type { Passkeys } from '@/services/passkeys/types';

import { checkWordsFor, handleOf, openGrant, publicKeyOf, trustedKey } from './account-key';
import { randomBytes, toText } from './cipher';
import { type Call, connect, type SyncServer } from './client';
import { makeRecovery, recoveryProof, unwrapRecovery } from './recovery';
import type { RequestOf, Session } from './wire';

/** What an approved device keeps in its secure store. */
export interface Identity {
	accountId: string;
	accountKey: string;
	deviceId: string;
	deviceSecret: string;
	/** Null while signed out. */
	token: string | null;
}

export interface Enroller {
	server: SyncServer;
	passkeys: Passkeys;
	deviceName: string;
}

/** A signed-in device that may not have the account key yet. It lives in memory only. */
export class Candidate {
	readonly call: Call;
	readonly checkWords: string[];

	constructor(
		server: SyncServer,
		readonly session: Session,
		/** From this device's own authenticator, never from the server. */
		readonly accountId: string,
		private readonly deviceSecret: string,
		private readonly privateKey: Uint8Array
	) {
		this.call = connect(server, session.token);
		this.checkWords = checkWordsFor(publicKeyOf(privateKey));
	}

	identity(accountKey: string): Identity {
		const { token, deviceId } = this.session;
		return {
			accountId: this.accountId,
			accountKey,
			deviceId,
			deviceSecret: this.deviceSecret,
			token,
		};
	}

	/** The identity once another device has approved this one; until then, the request's state. */
	async readApproval(): Promise<Identity | 'pending' | 'denied' | 'expired'> {
		const { state, grant } = await this.call('readApproval', {});
		if (state !== 'approved') return state;
		return grant
			? this.identity(toText(await openGrant(grant, this.privateKey, this.accountId)))
			: 'pending';
	}

	async recover(secret: Uint8Array): Promise<Identity> {
		const { wrappedKey } = await this.call('recover', { proof: recoveryProof(secret) });
		return this.identity(
			toText(await trustedKey(this.accountId, () => unwrapRecovery(secret, wrappedKey)))
		);
	}
}

async function enrol(
	{ server, deviceName }: Enroller,
	accountId: string,
	secret: string | undefined,
	start: (device: RequestOf<'signIn'>['device']) => Promise<Session>
): Promise<Candidate> {
	const privateKey = randomBytes();
	const device = {
		name: deviceName.slice(0, 120),
		publicKey: publicKeyOf(privateKey),
		secret: secret ?? toText(randomBytes()),
	};
	return new Candidate(server, await start(device), accountId, device.secret, privateKey);
}

/** Makes an account with this device as its first. Null if the user cancelled. */
export async function register(
	enroller: Enroller
): Promise<{ identity: Identity; words: string[] } | null> {
	const call = connect(enroller.server);
	const accountKey = randomBytes();
	const accountId = handleOf(accountKey);
	const passkey = await enroller.passkeys.create(await call('challenge', {}), accountId);
	if (!passkey) return null;
	const { words, recovery } = await makeRecovery(accountKey);
	const candidate = await enrol(enroller, accountId, undefined, (device) =>
		call('register', { accountId, passkey, device, recovery })
	);
	return { identity: candidate.identity(toText(accountKey)), words };
}

/** Signs in. `identity` is set where this device was approved before. Null if the user cancelled. */
export async function signIn(
	enroller: Enroller,
	earlier?: Identity
): Promise<{ candidate: Candidate; identity?: Identity } | null> {
	const call = connect(enroller.server);
	const passkey = await enroller.passkeys.get(await call('challenge', {}));
	if (!passkey) return null;
	const accountId = passkey.response.userHandle;
	if (!accountId)
		throw new Refusal(
			'This passkey does not name its account, so the account’s key cannot be checked.'
		);
	const known = earlier?.accountId === accountId ? earlier : undefined;
	const candidate = await enrol(enroller, accountId, known?.deviceSecret, (device) =>
		call('signIn', { passkey, device })
	);
	return {
		candidate,
		identity:
			known && candidate.session.approved ? candidate.identity(known.accountKey) : undefined,
	};
}
