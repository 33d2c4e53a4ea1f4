/** Runs Expo's CLI with the given arguments. It needs no Expo account and no network. */
const cli = Bun.spawn(['node', require.resolve('expo/bin/cli'), ...Bun.argv.slice(2)], {
	env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
	stdio: ['inherit', 'inherit', 'inherit'],
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => cli.kill(signal));
process.exit(await cli.exited);
