import { expect, test } from 'bun:test';

import {
	aCategory,
	aGoal,
	anEntry,
	aParkedItem,
	aPlan,
	aPreference,
	aRule,
} from '../../../testing/records';
import { firstDevice, syncAll } from '../../../testing/sync-world';
import { earnedBy, spansAfterEdit, termsOf } from '../../domain/recurring';
import { storedPreferences } from '../../domain/settings';
import { HOUR, MINUTE } from '../../domain/zoned-time';
import { countUnsent } from '../outbox';

async function pairWith(...records) {
	const a = await firstDevice();
	const b = await a.sibling();
	await a.save(...records);
	await syncAll(a, b);
	a.server.time += MINUTE;
	return [a, b];
}

const days = async (device) => (await device.entries()).map(({ day }) => day);
const RULE = aRule({ startDate: '2027-01-01' });

test('every kind of record arrives whole, and a goal with its photo', async () => {
	const goal = aGoal({ photoId: crypto.randomUUID() });
	const a = await firstDevice();
	a.photos.set(goal.photoId, Buffer.alloc(200_000, 7).toString('base64'));
	await a.save(
		anEntry({ label: '🍕 Café' }),
		aPlan(),
		aParkedItem(),
		aCategory(),
		goal,
		RULE,
		aPreference('weekStart', 'sun')
	);
	const b = await a.sibling();
	await syncAll(a, b);
	expect(b.ledger.head.digest).toEqual(a.ledger.head.digest);
	expect(b.photos).toEqual(a.photos);
});

test('one change costs one blob, which is neither pulled back nor echoed', async () => {
	const [a, b] = await pairWith(anEntry(), anEntry());
	const traffic = [];
	a.server.network = async (deliver, name, { body }) => {
		const response = await deliver();
		const { blobs } = name === 'push' ? JSON.parse(body) : await response.clone().json();
		traffic.push(...blobs.map(() => name));
		return response;
	};
	await a.save(anEntry());
	expect(await countUnsent(a.ledger)).toBe(1);
	await syncAll(a, b);
	expect([traffic, await countUnsent(a.ledger)]).toEqual([['push', 'pull'], 0]);
});

test('A answers a plan; B, offline, parks it and then skips it: one entry', async () => {
	const plan = aPlan();
	const [a, b] = await pairWith(plan);
	const [{ id }, parked] = [plan, aParkedItem({ id: plan.id })];
	await a.save(anEntry({ id, source: 'plan' }), { ...plan, state: 'answered' });
	a.server.time += MINUTE;
	await b.save({ ...plan, state: 'parked' }, parked);
	await b.save(anEntry({ id, source: 'parked' }), { ...parked, state: 'skipped' });
	await syncAll(a, b);
	expect([await a.entries(), await b.entries()]).toMatchObject([
		[{ source: 'parked' }],
		[{ source: 'parked' }],
	]);
});

test('an answer on one device closes the question that another has parked since', async () => {
	const plan = aPlan();
	const [a, b] = await pairWith(plan);
	await a.save(anEntry({ id: plan.id, source: 'plan' }), { ...plan, state: 'answered' });
	a.server.time += MINUTE;
	await b.save({ ...plan, state: 'parked' }, aParkedItem({ id: plan.id }));
	await syncAll(a, b);
	for (const { ledger } of [a, b])
		expect(ledger.head.digest.standing).toMatchObject({ plan: [], parked: [] });
});

test('two devices each generate three months offline: three entries', async () => {
	const [a, b] = await pairWith(RULE);
	for (const device of [a, b]) await device.derive(...earnedBy(RULE, undefined, '2027-04-01'));
	await syncAll(a, b);
	expect([(await days(a)).length, (await days(b)).length]).toEqual([3, 3]);
});

test('a deleted March stays deleted when a stale device generates it', async () => {
	const [a, b] = await pairWith(RULE);
	const [february, march] = earnedBy(RULE, undefined, '2027-03-01');
	await a.derive(february, march);
	await a.save({ ...march, deletedAt: 1 });
	await a.sync();
	await b.derive(february, march);
	await syncAll(b, a);
	expect([await days(a), await days(b)]).toEqual([['2027-02-01'], ['2027-02-01']]);
});

test.each(['a', 'b'])(
	'A pauses a rule; B back-fills past the pause; %s syncs first: the pause earns nothing',
	async (first) => {
		const [a, b] = await pairWith(RULE);
		await a.save({ ...RULE, spans: spansAfterEdit(RULE, termsOf(RULE), false, '2027-02-02') });
		await b.derive(...earnedBy(RULE, undefined, '2027-04-01'));
		await (first === 'a' ? syncAll(a, b) : syncAll(b, a));
		for (const device of [a, b]) {
			expect([
				await days(device),
				device.ledger.head.digest.standing.rule[0].spans[0].through,
			]).toEqual([['2027-02-01'], '2027-02-02']);
		}
	}
);

test('a new device with defaults joins a EUR account: EUR on both, and nothing to ask', async () => {
	const a = await firstDevice();
	await a.derive(aPreference('currency', 'EUR', 0), aPreference('weekStart', 'mon', 0));
	await a.sync();
	const b = await a.sibling((device) =>
		device.derive(aPreference('currency', 'USD', 0), aPreference('weekStart', 'sun', 0))
	);
	await syncAll(b, a);
	for (const { ledger } of [a, b])
		expect(storedPreferences(ledger.head.digest)).toEqual({
			currency: 'EUR',
			weekStart: 'mon',
		});
	expect(b.concerns).toBeUndefined();
});

test('a device with entries in another currency is asked, and then takes the account’s', async () => {
	const [a] = await pairWith(aPreference('currency', 'EUR'));
	const c = await a.sibling((device) => device.save(aPreference('currency', 'GBP'), anEntry()));
	await syncAll(c, a);
	expect(c.concerns).toEqual({
		otherAccount: false,
		currencies: { here: 'GBP', account: 'EUR' },
	});
	for (const { ledger } of [a, c])
		expect([
			storedPreferences(ledger.head.digest).currency,
			ledger.head.digest.entryCount,
		]).toEqual(['EUR', 1]);
});

test('moving to another account is asked about, and then carries pulled records too', async () => {
	const [, b] = await pairWith(anEntry());
	const other = await firstDevice(b.server);
	expect(await b.join((await other.sibling()).identity)).toMatchObject({ otherAccount: true });
	await syncAll(b, other);
	expect(await other.entries()).toHaveLength(1);
});

test('A’s clock is an hour fast; B pulls A’s entry and edits it: B’s edit wins', async () => {
	const [a, b] = await pairWith();
	const entry = anEntry();
	a.skew = HOUR;
	await a.save(entry);
	await syncAll(a, b);
	await b.save({ ...entry, label: 'Edited' });
	await syncAll(b, a);
	expect(await a.entries()).toMatchObject([{ label: 'Edited' }]);
});

test('A edits offline at 10:00 and B deletes at 10:05: deleted on both', async () => {
	const entry = anEntry();
	const [a, b] = await pairWith(entry);
	await a.save({ ...entry, label: 'Edited' });
	a.server.time += 5 * MINUTE;
	await b.save({ ...entry, deletedAt: 1 });
	await syncAll(b, a);
	expect([await a.entries(), await b.entries()]).toEqual([[], []]);
});

test('a server restored from an older backup is sent what it lacks', async () => {
	const [a, b] = await pairWith(anEntry(), anEntry());
	a.server.db.sqlite.run('DELETE FROM blobs; UPDATE accounts SET sequence = 0, bytes = 0');
	await b.sync();
	expect((await a.call('pull', { cursor: 0 })).blobs).toHaveLength(2);
});
