import path from 'node:path';

import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { api } from './api';
import type { Services } from './context';
import { webApp } from './web-app';

/** The whole server: the sync calls, a health check, the passkey associations and the web build. */
export function createApp(services: Services): Hono {
	const { APPLE_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = services.settings;
	const androidApp = {
		relation: [
			'delegate_permission/common.handle_all_urls',
			'delegate_permission/common.get_login_creds',
		],
		target: {
			namespace: 'android_app',
			package_name: ANDROID_PACKAGE,
			sha256_cert_fingerprints: ANDROID_CERT_SHA256.map((hex) => hex.toUpperCase()),
		},
	};
	return new Hono()
		.route('/api', api(services))
		.get('/health', (context) => {
			// Fails if the database cannot be read.
			services.db.account('');
			return context.json({ ok: true });
		})
		.get('/.well-known/apple-app-site-association', (context) =>
			context.json({ webcredentials: { apps: APPLE_APP_IDS } })
		)
		.get('/.well-known/assetlinks.json', (context) =>
			context.json(ANDROID_CERT_SHA256.length > 0 ? [androidApp] : [])
		)
		.use(secureHeaders({ strictTransportSecurity: false }))
		.route('/', webApp(path.join(import.meta.dir, '../dist')));
}
