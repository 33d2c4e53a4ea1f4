import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { Refusal } from '@/domain/checked';

import { Cipher, deriveKey, randomBytes, toBytes, toText } from './cipher';
import type { Grant } from './wire';

/** The account's id and its passkey's user handle. It commits to the key without revealing it. */
export function handleOf(accountKey: Uint8Array): string {
	return toText(deriveKey(accountKey, 'handle'));
}

export function publicKeyOf(privateKey: Uint8Array): string {
	return toText(x25519.getPublicKey(privateKey));
}

/** Six words (66 bits) that both devices work out for themselves, so a swapped key shows. */
export function checkWordsFor(publicKey: string): string[] {
	const digest = deriveKey(toBytes(publicKey), 'check-words');
	return entropyToMnemonic(digest, wordlist).split(' ').slice(0, 6);
}

function grantCipher(shared: Uint8Array, senderKey: string, receiverKey: string): Cipher {
	return new Cipher(
		deriveKey(shared, 'grant', concatBytes(toBytes(senderKey), toBytes(receiverKey)))
	);
}

/** Seals the account key so that only the holder of `receiverKey` can open it. */
export async function makeGrant(accountKey: Uint8Array, receiverKey: string): Promise<Grant> {
	const once = randomBytes();
	const senderKey = publicKeyOf(once);
	const cipher = grantCipher(
		x25519.getSharedSecret(once, toBytes(receiverKey)),
		senderKey,
		receiverKey
	);
	return { senderKey, wrappedKey: await cipher.seal(accountKey, 'account-key') };
}

/** The key that `unwrap` yields, if it is the one that the passkey's own handle names. */
export async function trustedKey(
	handle: string,
	unwrap: () => Promise<Uint8Array>
): Promise<Uint8Array> {
	const key = await unwrap().catch(() => undefined);
	if (key && handleOf(key) === handle) return key;
	throw new Refusal(
		'The key that arrived does not belong to your passkey, so it was not used and nothing was sent.'
	);
}

export function openGrant(
	{ senderKey, wrappedKey }: Grant,
	privateKey: Uint8Array,
	handle: string
): Promise<Uint8Array> {
	return trustedKey(handle, async () => {
		const shared = x25519.getSharedSecret(privateKey, toBytes(senderKey));
		return grantCipher(shared, senderKey, publicKeyOf(privateKey)).open(
			wrappedKey,
			'account-key'
		);
	});
}
