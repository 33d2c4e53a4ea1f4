/** Runs Expo's CLI, which then needs no Expo account and no network. Resolves to its exit code. */
export function runExpo(args: string[]): Promise<number> {
	const cli = Bun.spawn(
		[
			'node',
			'--require',
			require.resolve('./node-20.js'),
			require.resolve('expo/bin/cli'),
			...args,
		],
		{
			env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
			stdio: ['inherit', 'inherit', 'inherit'],
		}
	);
	for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => cli.kill(signal));
	return cli.exited;
}

if (import.meta.main) process.exit(await runExpo(Bun.argv.slice(2)));
