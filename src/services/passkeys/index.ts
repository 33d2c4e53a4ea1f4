import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';

import { creationRequest, signingRequest } from './requests';
import type { Passkeys } from './types';

/** iOS and Android each leave out some of the fields that the standard requires. */
function completed<R>({ id, rawId, response }: { id: string; rawId?: string; response: R }): {
	id: string;
	rawId: string;
	type: 'public-key';
	clientExtensionResults: Record<string, never>;
	response: R;
} {
	return { id, rawId: rawId ?? id, type: 'public-key', clientExtensionResults: {}, response };
}

function nullIfCancelled(failure: unknown): null {
	if ((failure as { error?: string }).error === 'UserCancelled') return null;
	throw failure;
}

export const passkeys: Passkeys = {
	obstacle() {
		// `isSupported` looks only at the system's version, and is true in Expo Go.
		if (!NativeModules.Passkey)
			return 'Passkeys are not part of Expo Go. Install a full build of the app to sign in.';
		return Passkey.isSupported()
			? undefined
			: 'Passkeys need a newer version of this phone’s system.';
	},
	create: (challenge, userHandle) =>
		Passkey.create(creationRequest(challenge, userHandle)).then(completed, nullIfCancelled),
	get: (challenge) => Passkey.get(signingRequest(challenge)).then(completed, nullIfCancelled),
};
