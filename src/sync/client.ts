import { Refusal } from '@/domain/checked';

import { type CallName, CALLS, failure, type RequestOf, type ResponseOf } from './wire';

const TIMEOUT_MS = 30_000;

/** A call that did not succeed. `status` is 0 where no usable answer came. */
export class CallFailure extends Refusal {
	constructor(
		readonly status: number,
		message: string
	) {
		super(message);
	}
}

export type Call = <N extends CallName>(name: N, request: RequestOf<N>) => Promise<ResponseOf<N>>;

export interface SyncServer {
	url: string;
	fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** Makes calls to the sync server, in the session of `token` if there is one. */
export function connect(server: SyncServer, token?: string): Call {
	return async <N extends CallName>(name: N, request: RequestOf<N>) => {
		const abort = new AbortController();
		const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
		try {
			const response = await server.fetch(`${server.url}/api/${name}`, {
				method: 'POST',
				headers: {
					'Content-Type': 'application/json',
					...(token && { Authorization: `Bearer ${token}` }),
				},
				body: JSON.stringify(request),
				signal: abort.signal,
			});
			if (response.ok)
				return CALLS[name].response.parse(await response.json()) as ResponseOf<N>;
			// Only our own server's refusal counts as one: a hotel's sign-in page may answer 401 too.
			throw new CallFailure(response.status, failure.parse(await response.json()).error);
		} catch (error) {
			if (error instanceof CallFailure) throw error;
			throw new CallFailure(0, 'The sync server could not be reached. Check the connection.');
		} finally {
			clearTimeout(timer);
		}
	};
}
