// Builds the web app for `npm pack`, and for an install straight from git.
import { spawnSync } from 'node:child_process';

// Bun runs this after each install in a checkout. For git, npm runs it while it installs the
// clone's dependencies, which is when it sets that variable, and then again as it packs.
if (!/bunx?(\.exe)?$/.test(process.env.npm_execpath ?? '') && !process.env._PACOTE_NO_PREPARE_) {
	const { status } = spawnSync('node scripts/setup.mjs && npm run build:web', {
		shell: true,
		stdio: ['ignore', 2, 2],
	});
	process.exit(status ?? 1);
}
