import type { PasskeyCreateRequest } from 'react-native-passkey';

import type { Challenge } from './types';

// The device writes its own requests and takes only the challenge from the server, which therefore
// has no say in the user handle.

export function creationRequest(
	{ challenge, rpId }: Challenge,
	userHandle: string
): Omit<PasskeyCreateRequest, 'extensions' | 'excludeCredentials'> {
	const name = `Savings Tracker ${userHandle.slice(0, 4)}`;
	return {
		challenge,
		rp: { id: rpId, name: 'Savings Tracker' },
		user: { id: userHandle, name, displayName: name },
		pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
		authenticatorSelection: {
			residentKey: 'required',
			requireResidentKey: true,
			userVerification: 'required',
		},
		attestation: 'none',
	};
}

export function signingRequest({
	challenge,
	rpId,
}: Challenge): Challenge & { userVerification: 'required' } {
	return { challenge, rpId, userVerification: 'required' };
}
