import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { AnyRecord } from '@/domain/records';

import { Cipher, deriveKey, toText } from './cipher';
import { type Payload, payloadSchema } from './record-schema';
import { type SealedBlob, sealedBlob } from './wire';

/** Plaintext is padded to a multiple of this, so that its size says little about a label or amount. */
const PADDING = 128;
const SPACE = 0x20;
const decoder = new TextDecoder();

function contextOf({ id, updatedAt, deleted }: Omit<SealedBlob, 'ciphertext'>): string {
	return `${id} ${updatedAt} ${deleted}`;
}

/** Turns records into blobs and back, under one account's key. */
export class Sealer {
	private readonly cipher: Cipher;
	private readonly idKey: Uint8Array;

	constructor(accountKey: Uint8Array) {
		this.cipher = new Cipher(deriveKey(accountKey, 'records'));
		this.idKey = deriveKey(accountKey, 'blob-ids');
	}

	blobId({ kind, id }: Pick<AnyRecord, 'kind' | 'id'>): string {
		return toText(hmac(sha256, this.idKey, utf8ToBytes(`${kind}/${id}`)));
	}

	async seal(record: AnyRecord, photo?: string): Promise<SealedBlob> {
		const outside = {
			id: this.blobId(record),
			updatedAt: record.updatedAt,
			deleted: record.deletedAt !== null,
		};
		const json = utf8ToBytes(JSON.stringify({ version: 1, record, photo } satisfies Payload));
		const padded = new Uint8Array(Math.ceil(json.length / PADDING) * PADDING).fill(SPACE);
		padded.set(json);
		return { ...outside, ciphertext: await this.cipher.seal(padded, contextOf(outside)) };
	}

	/** Undefined for a blob that was altered, is under another key, or holds no valid record. */
	async open(received: unknown): Promise<Payload | undefined> {
		try {
			const blob = sealedBlob.parse(received);
			const plain = await this.cipher.open(blob.ciphertext, contextOf(blob));
			return payloadSchema.parse(JSON.parse(decoder.decode(plain)));
		} catch {
			return undefined;
		}
	}
}
