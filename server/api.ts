import type { Server } from 'bun';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';

import { type CallName, CALLS, LIMITS } from '../src/sync/wire';
import { accountCalls } from './account-calls';
import { blobCalls } from './blob-calls';
import { type Handlers, MINUTE, refuse, type Services } from './context';
import type { DeviceRow } from './database';
import { passkeyCalls } from './passkey-calls';
import { deviceInSession } from './sessions';
import { isOwnOrigin } from './settings';

type Env = { Bindings: Server<unknown> | undefined };

/** The calls of `CALLS`, behind the checks that they all share. */
export function api(services: Services): Hono<Env> {
	const { db, settings, now } = services;
	const handlers: Handlers<CallName> = {
		...passkeyCalls(services),
		...accountCalls(services),
		...blobCalls(services),
	};

	function addressOf({ req, env }: Context<Env>): string {
		const forwarded =
			settings.TRUST_PROXY && req.header('X-Forwarded-For')?.split(',').at(-1)?.trim();
		return forwarded || (env?.requestIP(req.raw)?.address ?? 'local');
	}

	/** The calling device, once it is within its rate and may make this call. */
	function admit(context: Context<Env>, name: CallName): DeviceRow | undefined {
		const { access } = CALLS[name];
		const device =
			access === 'anyone'
				? undefined
				: deviceInSession(services, context.req.header('Authorization'));
		const limit = device
			? settings.DEVICE_REQUESTS_A_MINUTE
			: settings.ADDRESS_REQUESTS_A_MINUTE;
		if (db.countRequest(device?.id ?? addressOf(context), Math.floor(now() / MINUTE)) > limit) {
			context.header('Retry-After', String(Math.ceil((MINUTE - (now() % MINUTE)) / 1000)));
			refuse(429, `Too many requests: the limit is ${limit} a minute. Try again shortly.`);
		}
		if (access !== 'anyone' && !device) refuse(401, 'The session has ended. Sign in again.');
		if (access === 'approved' && !device?.approved)
			refuse(403, 'This device has not been approved.');
		return device;
	}

	const app = new Hono<Env>()
		.use(
			cors({
				origin: (origin) => (isOwnOrigin(settings, origin) ? origin : null),
				maxAge: 600,
			})
		)
		.use(
			bodyLimit({
				maxSize: LIMITS.bodyBytes,
				onError: () => refuse(413, `A request can have ${LIMITS.bodyBytes / 1e6} MB.`),
			})
		)
		.onError((error, context) => {
			if (error instanceof HTTPException)
				return context.json({ error: error.message }, error.status);
			console.error(error);
			return context.json({ error: 'The server failed. Try again later.' }, 500);
		});

	for (const name of Object.keys(CALLS) as CallName[]) {
		app.post(`/${name}`, async (context) => {
			const text = await context.req.text();
			// From here to the handler nothing is awaited, so a device removed meanwhile gets nowhere.
			const caller = admit(context, name);
			const parsed = CALLS[name].request.safeParse(parseJson(text));
			if (!parsed.success) {
				const { path, message, code } = parsed.error.issues[0]!;
				refuse(code === 'too_big' ? 413 : 400, `${path.join('.') || 'body'}: ${message}`);
			}
			return context.json(await handlers[name](parsed.data as never, caller as never));
		});
	}
	return app.all('*', () => refuse(404, 'There is no such call.'));
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return refuse(400, 'The body is not JSON.');
	}
}
