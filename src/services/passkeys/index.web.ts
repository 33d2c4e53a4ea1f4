import {
	browserSupportsWebAuthn,
	startAuthentication,
	startRegistration,
} from '@simplewebauthn/browser';

import { creationRequest, signingRequest } from './requests';
import type { Passkeys } from './types';

function nullIfCancelled(failure: unknown): null {
	if (failure instanceof Error && failure.name === 'NotAllowedError') return null;
	throw failure;
}

function withoutExtensions<C>(
	credential: C
): C & { clientExtensionResults: Record<string, never> } {
	return { ...credential, clientExtensionResults: {} };
}

export const passkeys: Passkeys = {
	obstacle() {
		if (/^[\d.]+$|^\[/.test(location.hostname))
			return 'Passkeys need a host name. Open the app at localhost or at its domain, not at an IP address.';
		return browserSupportsWebAuthn() ? undefined : 'This browser has no passkeys.';
	},
	create: (challenge, userHandle) =>
		startRegistration({ optionsJSON: creationRequest(challenge, userHandle) }).then(
			withoutExtensions,
			nullIfCancelled
		),
	get: (challenge) =>
		startAuthentication({ optionsJSON: signingRequest(challenge) }).then(
			withoutExtensions,
			nullIfCancelled
		),
};
