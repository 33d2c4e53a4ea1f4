/** expo-crypto's API on Node's crypto, with its defaults: a 12-byte nonce and a 16-byte tag. */
const {
	createCipheriv,
	createDecipheriv,
	randomBytes,
	randomFillSync,
	randomUUID,
} = require('node:crypto');

module.exports = {
	randomUUID,
	getRandomValues: (array) => randomFillSync(array),
	AESEncryptionKey: { import: async (bytes) => bytes },
	AESSealedData: { fromCombined: (base64) => Buffer.from(base64, 'base64') },
	async aesEncryptAsync(plain, key, { additionalData }) {
		const nonce = randomBytes(12);
		const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
		const bytes = Buffer.concat([
			nonce,
			cipher.update(plain),
			cipher.final(),
			cipher.getAuthTag(),
		]);
		return { combined: async (encoding) => bytes.toString(encoding) };
	},
	async aesDecryptAsync(bytes, key, { additionalData }) {
		const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12))
			.setAAD(additionalData)
			.setAuthTag(bytes.subarray(-16));
		return Uint8Array.from(
			Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()])
		);
	},
};
