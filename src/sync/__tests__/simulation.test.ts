import { afterAll, expect, test } from 'bun:test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Dice } from '../../../scripts/random';
import { anEntry } from '../../../testing/records';
import { firstDevice, syncAll, TestServer } from '../../../testing/sync-world';
import { HOUR } from '../../domain/zoned-time';
import { CallFailure } from '../client';
import { countUnsent } from '../outbox';

const RUNS = 200;
const folder = mkdtempSync(path.join(tmpdir(), 'savings-simulation-'));
const server = new TestServer(
	{ ADDRESS_REQUESTS_A_MINUTE: '100000' },
	path.join(folder, 'sync.sqlite')
);

afterAll(() => {
	server.db.close();
	rmSync(folder, { recursive: true });
});

/** Loses requests and answers, repeats requests at once or much later, and restarts the server. */
function badNetwork(dice) {
	const seen = [];
	return async (deliver) => {
		if (dice.percent(12)) throw new Error('request lost');
		if (dice.percent(10) && seen.length > 0) await dice.pick(seen)();
		seen.push(deliver);
		if (dice.percent(10)) await deliver();
		const response = await deliver();
		if (dice.percent(4)) server.restart();
		if (dice.percent(12)) throw new Error('answer lost');
		return response;
	};
}

async function simulate(seed) {
	const dice = new Dice(seed);
	server.network = (deliver) => deliver();
	const first = await firstDevice(server);
	const devices = [first, await first.sibling(), await first.sibling()];
	for (const device of devices) device.skew = dice.pick([0, 0, -HOUR, HOUR, 3]);

	/** Every version that any device confirmed, by id. */
	const versions = new Map();
	const change = async (device) => {
		const known = (await device.ledger.loadHistory()).all('entry');
		const base =
			known.length > 0 && dice.percent(65) ? dice.pick(known) : anEntry({ id: dice.uuid() });
		await device.save({
			...base,
			plannedMinor: dice.between(1, 9999),
			deletedAt: dice.percent(25) ? 1 : null,
		});
		versions.set(base.id, [
			...(versions.get(base.id) ?? []),
			device.ledger.loadedHistory().find('entry', base.id),
		]);
	};

	server.network = badNetwork(dice);
	for (let step = 0; step < 45; step += 1) {
		const device = dice.pick(devices);
		// The clock often stands still, so that stamps tie.
		server.time += dice.pick([0, 0, 1, 60_000]);
		if (dice.percent(10)) await device.restart();
		const syncing =
			dice.percent(45) &&
			device.sync().catch((error) => expect(error).toBeInstanceOf(CallFailure));
		// A change may fall in the middle of a round.
		if (!syncing || dice.percent(30)) await change(device);
		await syncing;
	}
	server.network = (deliver) => deliver();
	await syncAll(...devices);

	const histories = await Promise.all(
		devices.map(async (device) => (await device.restart()).ledger.loadHistory())
	);
	let total = 0;
	for (const [id, all] of versions) {
		const [winner, ...others] = histories.map((history) => history.find('entry', id));
		const latest = Math.max(...all.map(({ updatedAt }) => updatedAt));
		expect(
			all.filter(({ updatedAt }) => updatedAt === latest),
			`seed ${seed}`
		).toContainEqual(winner);
		expect(others, `seed ${seed}`).toEqual([winner, winner]);
		if (!winner.deletedAt) total += winner.plannedMinor * 10;
	}
	for (const { ledger } of devices)
		expect([ledger.head.digest.totals.all, await countUnsent(ledger)]).toEqual([
			String(total),
			0,
		]);
}

test(`three devices converge with nothing lost, in ${RUNS} runs`, async () => {
	for (let seed = 1; seed <= RUNS; seed += 1) await simulate(seed);
	expect(server.db.sqlite.query('SELECT count(*) AS count FROM accounts').get().count).toBe(RUNS);
}, 300_000);
