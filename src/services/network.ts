import { modelName, osName } from 'expo-device';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

const DEV_SERVER = 'http://localhost:8787';

/** The sync server: the build's setting, or on the web whoever served the page. */
export function syncServerUrl(): string | undefined {
	const configured = process.env.EXPO_PUBLIC_SYNC_URL?.replace(/\/+$/, '');
	if (configured || Platform.OS !== 'web') return configured || undefined;
	return __DEV__ ? DEV_SERVER : location.origin;
}

/** The model and system, and not the name that its owner gave it, since the server can read this. */
export function deviceName(): string {
	const model = Platform.OS === 'web' ? 'Browser' : (modelName ?? 'Phone');
	return osName ? `${model} on ${osName}` : model;
}

export function onReconnect(listener: () => void): () => void {
	const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
	return () => subscription.remove();
}
