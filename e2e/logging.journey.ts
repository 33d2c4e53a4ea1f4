import { anEntry } from '../testing/records';
import { App, expect, test } from './support/app';

test('acceptance 1', async ({ app }) => {
	await app.open({ fresh: true });
	await expect(app.text('Count what you didn’t spend')).toBeVisible();
	await app.tap('Next', 'Next', 'Start');
	await expect(app.week).toHaveText('0.00');
	await expect(app.month).toHaveText('0.00');
	await expect(app.rows).toHaveCount(0);
});

test('acceptance 2', async ({ app, page }) => {
	await app.open();
	await app.log('Takeout', '25');
	await expect(app.week).toHaveText('25.00');
	await expect(app.toast).toContainText('You kept $25.00');
	await page.reload();
	await expect(app.week).toHaveText('25.00');
});

test('acceptance 3', async ({ app, page }) => {
	await app.open();
	await app.tap('Log');
	await app.fill({ Label: 'Shoes', Planned: '90', Actual: '40' });
	await expect(page.getByTestId('live-diff')).toHaveText('50.00');
	await app.finish('Save');
	await expect(app.rows).toHaveText([/Shoes\$50\.0090\.00 planned · 40\.00 spent/]);
});

test('acceptance 4', async ({ app, page }) => {
	await app.open({ records: [anEntry()] });
	await app.log('Dinner', '30', '45');
	await expect(app.rows.first()).toContainText('$0.00');
	await expect(app.toast).toContainText('No Diff this time');
	await expect(app.week).toHaveText('4.50');
	await expect(page.locator('#root')).not.toContainText(/[-−]\s*\$?\d/);
});

test('an entry can be logged by keyboard alone, and focus comes back', async ({ app, page }) => {
	await app.open();
	await app.button('Log').press('Enter');
	await expect(app.field('Label')).toBeFocused();
	await page.keyboard.type('Boots\n1,234.56\n34.56\n');
	await expect(app.week).toHaveText('1,200.00');
	await expect(app.button('Log')).toBeFocused();
});

test('once an amount was spent, the button under the thumb saves the Diff on show', async ({
	app,
}) => {
	await app.open();
	await app.tap('Log');
	await app.fill({ Label: 'Shoes', Planned: '90' });
	await expect(app.button('Done')).toHaveCount(0);
	await app.fill({ Actual: '40' });
	await expect(app.button("Didn't buy")).toBeVisible();
	await app.finish('Done');
	await expect(app.week).toHaveText('50.00');
});

test('bad input is named beside its field, and kept', async ({ app }) => {
	await app.open();
	await app.tap('Log');
	await app.fill({ Planned: '5+3+', Date: '2027-01-07' });
	await app.tap('Save');
	await expect(app.error).toHaveText([
		/Enter a label/,
		/unfinished/,
		/Enter what you spent/,
		/in the future/,
	]);
	await expect(app.field('Planned')).toHaveValue('5+3+');
	await expect(app.week).toHaveText('0.00');
});

test('operators go in at the caret', async ({ app, page }) => {
	await app.open();
	await app.tap('Log');
	await app.fill({ Planned: '123' });
	await page.keyboard.press('ArrowLeft');
	await app.tap('Multiply');
	await page.keyboard.type('1');
	await expect(app.field('Planned')).toHaveValue('12×13');
	await expect(app.text('= $156.00')).toBeVisible();
});

test('a suggestion fills in its amount, and Yesterday dates the entry', async ({ app, page }) => {
	await app.open({ records: [anEntry({ label: 'Café latte', day: '2025-03-01' })] });
	await app.tap('Log');
	await app.fill({ Label: 'cafe' });
	await page.getByTestId('suggestion').click();
	await expect(app.field('Planned')).toHaveValue('4.50');
	await page.getByRole('radio', { name: 'Yesterday' }).click();
	await app.finish("Didn't buy");
	await expect(app.rows.first()).toHaveText(/Café latte.*Yesterday/);
});

test('a chip logs in one tap and stays in its place', async ({ app, page }) => {
	await app.open({
		records: [anEntry({ label: 'Taxi', plannedMinor: 1800, day: '2027-01-05' }), anEntry()],
	});
	const chips = page.getByTestId('skip-again');
	await expect(chips).toHaveText([/Coffee/, /Taxi/]);
	await chips.last().dblclick();
	await expect(app.week).toHaveText('40.50');
	await expect(chips).toHaveText([/Coffee/, /Taxi/]);
});

test('the second tap of two on "Didn\'t buy" reaches nothing underneath', async ({ app }) => {
	await app.open();
	await app.tap('Log');
	await app.fill({ Label: 'Tea', Planned: '3' });
	await app.button("Didn't buy").dblclick({ delay: 40 });
	await expect(app.sheet).toHaveCount(0);
	await expect(app.rows).toHaveCount(1);
});

test('edits and deletions can be undone', async ({ app }) => {
	await app.open({ records: [anEntry()], path: '/history' });
	await app.rows.click();
	await app.fill({ Planned: '10' });
	await app.finish('Save');
	await expect(app.rows).toContainText('$10.00');
	await app.tap('Undo');
	await expect(app.rows).toContainText('$4.50');
	await app.rows.click();
	await app.finish('Delete');
	await expect(app.rows).toHaveCount(0);
	await app.tap('Undo', 'Back');
	await expect(app.week).toHaveText('4.50');
});

test('Escape closes an untouched sheet, and asks about a touched one', async ({ app, page }) => {
	await app.open();
	await app.tap('Log');
	await app.field('Label').press('Escape');
	await expect(app.sheet).toHaveCount(0);
	await app.tap('Log');
	await app.fill({ Label: 'Tea' });
	await page.keyboard.press('Escape');
	await app.tap('Keep editing');
	await expect(app.field('Label')).toHaveValue('Tea');
});

test('the week start and the currency change the view, not the amounts', async ({ app, page }) => {
	await app.open({ records: [anEntry({ day: '2027-01-03', plannedMinor: 2550 })] });
	await expect(app.week).toHaveText('25.50');
	await app.visit('Settings');
	await page.getByRole('radio', { name: 'Monday' }).press('Space');
	await app.field('Currency').selectOption('JPY');
	await app.tap('Back');
	await expect(app.week).toHaveText('0');
	await expect(app.rows).toContainText('¥25.50');
});

test('two tabs keep each other’s entries', async ({ app, context }) => {
	await app.open({ at: null });
	const other = new App(await context.newPage());
	await other.page.goto('/');
	await Promise.all([app.log('Tea', '3'), other.log('Cake', '5')]);
	await expect(app.allTime).toHaveText('8.00');
	await expect(other.allTime).toHaveText('8.00');
});

test.describe('in Germany', () => {
	test.use({ locale: 'de-DE' });
	test('amounts are in euros, read and written the German way', async ({ app }) => {
		await app.open({ fresh: true });
		await app.tap('Next', 'Next', 'Start');
		await app.log('Sofa', '2.000', '765,44 €');
		await app.rows.click();
		await app.finish('Save');
		await expect(app.rows).toContainText('1.234,56 €');
	});
});
