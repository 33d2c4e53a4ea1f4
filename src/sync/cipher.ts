import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import {
	aesDecryptAsync,
	aesEncryptAsync,
	AESEncryptionKey,
	AESSealedData,
	getRandomValues,
} from 'expo-crypto';

/** Keys, ids and tokens travel as base64url. */
export const { encode: toText, decode: toBytes } = base64urlnopad;

export function randomBytes(length = 32): Uint8Array {
	// Not `getRandomBytes`, which may use Math.random in development.
	return getRandomValues(new Uint8Array(length));
}

/** A key for one purpose, which tells nothing about the secret or its other keys. */
export function deriveKey(secret: Uint8Array, purpose: string, salt?: Uint8Array): Uint8Array {
	return hkdf(sha256, secret, salt, utf8ToBytes(`savings-tracker/1/${purpose}`), 32);
}

/** AES-256-GCM with a random nonce. `context` is authenticated, and not stored. */
export class Cipher {
	private readonly key: Promise<AESEncryptionKey>;

	constructor(key: Uint8Array) {
		this.key = AESEncryptionKey.import(key);
	}

	/** Nonce, ciphertext and tag, as base64. */
	async seal(plain: Uint8Array, context: string): Promise<string> {
		const sealed = await aesEncryptAsync(plain, await this.key, {
			additionalData: utf8ToBytes(context),
		});
		return sealed.combined('base64');
	}

	/** Rejects if the key, the context or any byte differs. */
	async open(sealed: string, context: string): Promise<Uint8Array> {
		return aesDecryptAsync(AESSealedData.fromCombined(sealed), await this.key, {
			additionalData: utf8ToBytes(context),
		});
	}
}
