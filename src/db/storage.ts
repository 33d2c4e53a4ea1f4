import { Refusal } from '@/domain/checked';

/** The part of AsyncStorage that the ledger uses. Only a single `setItem` is atomic everywhere. */
export interface KeyValueStore {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
}

/** Every key of the app starts with this, and Delete all data removes every key that does. */
export const KEY_PREFIX = 'savings/';

/**
 * iOS keeps values up to this length in one shared manifest, and loses a value if it crashes while
 * moving it there. A longer one has a file of its own, replaced atomically.
 */
const IOS_INLINE_LIMIT = 1024;

export class Unreadable extends Refusal {
	constructor(cause: unknown) {
		super('Your saved data could not be read. It has been left as it is.', { cause });
	}
}

/** The parsed value, or undefined where the key has never been written. */
export async function readValue(store: KeyValueStore, key: string): Promise<unknown> {
	try {
		const text = await store.getItem(key);
		return text === null ? undefined : JSON.parse(text);
	} catch (cause) {
		throw new Unreadable(cause);
	}
}

export async function writeValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
	const text = JSON.stringify(value).padEnd(IOS_INLINE_LIMIT + 1);
	try {
		await store.setItem(key, text);
	} catch (cause) {
		throw new Refusal(
			'Could not save: this device’s storage is full or unavailable. Free some space and try again.',
			{ cause }
		);
	}
}
