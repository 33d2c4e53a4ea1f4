// Builds the web app for `npm pack`, and for an install straight from git.
import { spawnSync } from 'node:child_process';

// Bun also runs this script after installing a checkout's packages, as setup.mjs has it do.
const installingCheckout =
	process.env.SAVINGS_SETUP || /bunx?(\.exe)?$/.test(process.env.npm_execpath ?? '');
// For git, npm runs it once as it installs the clone's packages, and again as it packs.
const installingClone = process.env._PACOTE_NO_PREPARE_;

if (!installingCheckout && !installingClone) {
	const { status } = spawnSync('node scripts/setup.mjs && npm run build:web', {
		shell: true,
		stdio: ['ignore', 2, 2],
	});
	process.exit(status ?? 1);
}
