import { expect, test } from './support/app';
import { askToJoin, createAccount } from './support/devices';

const DAY = 24 * 3_600_000;

test('a no-spend February: free, then with Plus, then on a second device', async ({
	app,
	page,
	browser,
}) => {
	test.slow();
	await app.open({ fresh: true, at: '2027-02-01T08:00:00-05:00' });
	await app.tap('Next', 'Next', 'Start');
	await app.log('Coffee', '4.50');
	await app.tap('Not sure yet');
	await app.fill({ Label: 'Jacket', Amount: '$80' });
	await app.finish('Save');

	for (let date = 2; date <= 28; date += 1) {
		await page.clock.fastForward(DAY);
		await page.getByTestId('skip-again').filter({ hasText: 'Coffee' }).click();
		await expect(app.rows.first()).toHaveText(/Coffee.*Today/);
		if (date === 3) {
			await page.getByTestId('waiting-chip').click();
			await app.finish('Skipped');
		}
		if (date === 14) await app.log('Dinner out', '60', '75');
		if (date === 20) await app.log('Groceries', '120', '84.20+9,99');
	}
	// 28 coffees, the jacket, nothing for the dinner, and 25.81 on groceries. The 28th is a Sunday.
	await expect(app.month).toHaveText('231.81');
	await expect(app.week).toHaveText('4.50');

	await page.clock.fastForward(10 * DAY);
	await expect(app.month).toHaveText('0.00');
	await app.visit('History');
	await app.tap('Get Plus', 'Back');
	const account = await createAccount(app);
	const other = await askToJoin(await browser.newContext(), account);
	await app.tap('Devices', 'Approve');
	await other.tap('Done');
	await expect(other.allTime).toHaveText('231.81');
});
