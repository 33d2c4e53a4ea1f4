import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createApp } from './app';
import { Database } from './database';
import { readSettings } from './settings';

function serve(): void {
	const settings = readSettings(process.env);
	const { DATA_DIR, HOST, PORT, PUBLIC_URL } = settings;
	const inMemory = DATA_DIR === ':memory:';
	if (!inMemory) mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
	const db = new Database(inMemory ? DATA_DIR : path.join(DATA_DIR, 'sync.sqlite'));
	const server = Bun.serve({
		hostname: HOST,
		port: PORT,
		development: false,
		fetch: createApp({ db, settings, now: Date.now }).fetch,
	});
	console.log(
		`The Savings Tracker server is at ${PUBLIC_URL ?? `http://localhost:${server.port}`}, with its data in ${DATA_DIR}`
	);

	for (const signal of ['SIGINT', 'SIGTERM'] as const) {
		process.on(signal, () => {
			db.close();
			process.exit(0);
		});
	}
}

try {
	serve();
} catch (error) {
	console.error(
		`The server could not start. ${error instanceof Error ? error.message : String(error)}`
	);
	process.exit(1);
}
