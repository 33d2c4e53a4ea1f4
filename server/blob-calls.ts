import { LIMITS } from '../src/sync/wire';
import { type Handlers, refuse, type Services } from './context';

/** What a blob takes beside its ciphertext, so that empty ones count toward the limit too. */
const BLOB_OVERHEAD = 200;

export function blobCalls({ db }: Services): Handlers<'push' | 'pull' | 'readBlob'> {
	return {
		push: ({ blobs }, { accountId }) =>
			db.atomically(() => {
				const account = db.account(accountId)!;
				let { sequence, bytes } = account;
				for (const blob of blobs) {
					const stored = db.blobVersion(accountId, blob.id);
					// On equal stamps the stored version stands, which also makes a push safe to repeat.
					if (stored && stored.updatedAt >= blob.updatedAt) continue;
					const size = blob.ciphertext.length + BLOB_OVERHEAD;
					bytes += size - (stored?.size ?? 0);
					db.putBlob(accountId, blob, ++sequence, size);
				}
				if (bytes > LIMITS.accountBytes && bytes > account.bytes) {
					refuse(
						413,
						`The account is full: it can hold ${LIMITS.accountBytes / 1e6} MB.`
					);
				}
				if (sequence > account.sequence) db.advanceAccount(accountId, sequence, bytes);
				return { before: account.sequence, after: sequence };
			}),

		pull({ cursor }, { accountId }) {
			const newest = db.account(accountId)!.sequence;
			if (cursor >= newest) return { blobs: [], cursor: newest, newest };
			let [last, bytes] = [cursor, 0];
			for (const { sequence, size } of db.blobSizes(accountId, cursor)) {
				if ((bytes += size) > LIMITS.bodyBytes) break;
				last = sequence;
			}
			return { blobs: db.blobsBetween(accountId, cursor + 1, last), cursor: last, newest };
		},

		readBlob: ({ id }, { accountId }) => ({ blob: db.blob(accountId, id) ?? null }),
	};
}
