/** Runs the sync server beside Expo's dev server, and stops it when Expo stops. */
import { runExpo } from './expo';

const server = Bun.spawn([process.execPath, 'server/main.ts'], {
	stdio: ['ignore', 'inherit', 'inherit'],
});
const code = await runExpo(['start', ...Bun.argv.slice(2)]);
server.kill();
process.exit(code);
