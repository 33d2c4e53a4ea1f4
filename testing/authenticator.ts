import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data) => createHash('sha256').update(data).digest();
const text = (bytes) => Buffer.from(bytes).toString('base64url');
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** One passkey in software, making real ES256 signatures. Devices share it as they would a synced one. */
export class Authenticator {
	origin = 'http://localhost:8787';
	verifiesUser = true;
	id = randomBytes(16);
	keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

	obstacle() {}

	async create({ challenge, rpId }, userHandle) {
		this.userHandle = userHandle;
		const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
		const key = isoCBOR.encode(
			new Map([
				[1, 2],
				[3, -7],
				[-1, 1],
				[-2, Buffer.from(x, 'base64url')],
				[-3, Buffer.from(y, 'base64url')],
			])
		);
		const authData = Buffer.concat([
			this.header(rpId, HAS_KEY),
			Buffer.alloc(16),
			Buffer.from([0, 16]),
			this.id,
			key,
		]);
		const attestation = isoCBOR.encode(
			new Map([
				['fmt', 'none'],
				['attStmt', new Map()],
				['authData', authData],
			])
		);
		return this.credential({
			clientDataJSON: text(this.clientData('create', challenge)),
			attestationObject: text(attestation),
		});
	}

	async get({ challenge, rpId }) {
		const [authData, clientData] = [this.header(rpId, 0), this.clientData('get', challenge)];
		const signature = sign(
			'sha256',
			Buffer.concat([authData, sha256(clientData)]),
			this.keys.privateKey
		);
		return this.credential({
			clientDataJSON: text(clientData),
			authenticatorData: text(authData),
			signature: text(signature),
			userHandle: this.userHandle,
		});
	}

	header(rpId, flags) {
		return Buffer.concat([
			sha256(rpId),
			Buffer.from([flags | PRESENT | (this.verifiesUser ? VERIFIED : 0), 0, 0, 0, 0]),
		]);
	}

	clientData(type, challenge) {
		return JSON.stringify({ type: `webauthn.${type}`, challenge, origin: this.origin });
	}

	credential(response) {
		return {
			id: text(this.id),
			rawId: text(this.id),
			type: 'public-key',
			clientExtensionResults: {},
			response,
		};
	}
}
