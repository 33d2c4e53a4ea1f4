import { Hono } from 'hono';
import { serveStatic } from 'hono/bun';

/** Serves the web build. Any path without a file extension is one of the app's routes. */
export function webApp(root: string): Hono {
	return new Hono()
		.use(async (context, next) => {
			await next();
			// Built files carry a hash in their name; the page that names them must stay fresh.
			const hashed = context.res.ok && /^\/(_expo|assets)\//.test(context.req.path);
			context.header(
				'Cache-Control',
				hashed ? 'public, max-age=31536000, immutable' : 'no-cache'
			);
		})
		.get(
			'*',
			serveStatic({
				root,
				rewriteRequestPath: (path) => (/\.\w+$/.test(path) ? path : '/index.html'),
			})
		);
}
