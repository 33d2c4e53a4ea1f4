// Installs the locked packages, Bun among them, on a machine that has only Node and npm.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';
const manifest = readFileSync('package.json', 'utf8');
const wanted = createHash('sha256').update(manifest).update(readFileSync('bun.lock')).digest('hex');

// npm lays packages out differently, and Bun would leave its stray versions in place.
if (existsSync('node_modules/.package-lock.json')) rmSync('node_modules', { recursive: true });

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
	const { dependencies, devDependencies } = JSON.parse(manifest);
	const { bun } = { ...dependencies, ...devDependencies };
	const { status } = spawnSync(`npx --yes bun@${bun} install --frozen-lockfile`, {
		shell: true,
		env: { ...process.env, SAVINGS_SETUP: '1' },
		stdio: 'inherit',
	});
	if (status !== 0) process.exit(status ?? 1);
	writeFileSync(STAMP, wanted);
}
