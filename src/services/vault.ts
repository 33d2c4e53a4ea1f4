import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
} from 'expo-secure-store';

const KEY = 'savings.identity';
/** It stays out of backups: a restored phone is a new device, and needs approval. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The one secret that the app keeps, in the phone's keychain or keystore. */
export function readVault(): Promise<string | null> {
	return getItemAsync(KEY, OPTIONS);
}

export function writeVault(secret: string | null): Promise<void> {
	return secret === null ? deleteItemAsync(KEY, OPTIONS) : setItemAsync(KEY, secret, OPTIONS);
}
