import type { Browser, Locator, Page } from '@playwright/test';

/** A phone-sized page whose storage already holds `storage`. It has not loaded the app yet. */
export async function phonePage(
	browser: Browser,
	url: string,
	storage: Record<string, string>,
	deviceScaleFactor = 1
): Promise<Page> {
	const context = await browser.newContext({
		baseURL: url,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor,
		locale: 'en-US',
	});
	// A page that closes at once can lose its last writes, so it stays until another sees them all.
	const [writer, reader] = [await context.newPage(), await context.newPage()];
	await writer.goto('/health');
	await writer.evaluate((values) => {
		for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
	}, storage);
	await reader.goto('/health');
	await reader.waitForFunction(
		(count) => localStorage.length === count,
		Object.keys(storage).length
	);
	await Promise.all([writer.close(), reader.close()]);
	return context.newPage();
}

export function button(page: Page, name: string): Locator {
	return page.getByRole('button', { name, exact: true });
}
