/** Runs the sync server beside Expo's dev server, and stops it when Expo stops. */
export {};

const server = Bun.spawn([process.execPath, 'server/main.ts'], {
	stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());
Bun.argv.splice(2, 0, 'start');
await import('./expo');
