import path from 'node:path';

import { webApp } from './web-app';

const server = Bun.serve({
	hostname: '127.0.0.1',
	port: Number(process.env.PORT ?? 8787),
	fetch: webApp(path.join(import.meta.dir, '../dist')).fetch,
});
console.log(`Savings Tracker is at http://localhost:${server.port}`);
