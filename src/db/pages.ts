import { packRow, type Row, unpackRows } from './rows';
import { KEY_PREFIX, type KeyValueStore, readValue, Unreadable, writeValue } from './storage';

/** Row n of the log is in page ⌊n / PAGE_ROWS⌋. A page is about 70 KB. */
const PAGE_ROWS = 500;

function pageKey(index: number): string {
	return `${KEY_PREFIX}page/${index}`;
}

export async function hasPages(store: KeyValueStore): Promise<boolean> {
	return (await readValue(store, pageKey(0))) !== undefined;
}

/** A page's rows, still packed. Rows past `paged`, left by an interrupted write, are dropped. */
async function readPacked(store: KeyValueStore, index: number, paged: number): Promise<unknown[]> {
	const count = Math.min(PAGE_ROWS, paged - index * PAGE_ROWS);
	if (count === 0) return [];
	const page = await readValue(store, pageKey(index));
	if (!Array.isArray(page) || page.length < count) throw new Unreadable(`page ${index} is short`);
	return page.slice(0, count);
}

/** The rows from position `from` to the end of its page. */
export async function readPage(store: KeyValueStore, from: number, paged: number): Promise<Row[]> {
	const page = await readPacked(store, Math.floor(from / PAGE_ROWS), paged);
	return unpackRows(page.slice(from % PAGE_ROWS));
}

/** Copies committed rows into the pages. Repeating it after a crash writes the same bytes. */
export async function appendToPages(
	store: KeyValueStore,
	paged: number,
	rows: readonly Row[]
): Promise<void> {
	let index = Math.floor(paged / PAGE_ROWS);
	const packed = [...(await readPacked(store, index, paged)), ...rows.map(packRow)];
	while (packed.length > 0)
		await writeValue(store, pageKey(index++), packed.splice(0, PAGE_ROWS));
}
