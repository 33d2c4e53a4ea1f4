import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeClientDataJSON, isoBase64URL } from '@simplewebauthn/server/helpers';

import { type Handlers, hashOf, MINUTE, randomId, refuse, type Services } from './context';
import { startSession } from './sessions';
import { isOwnOrigin, relyingPartyOf } from './settings';

const CHALLENGE_LIFE = 5 * MINUTE;
const ES256_AND_RS256 = [-7, -257];

interface Expectations {
	expectedChallenge: string;
	expectedOrigin: string;
	expectedRPID: string;
	requireUserVerification: true;
}

export function passkeyCalls(services: Services): Handlers<'challenge' | 'register' | 'signIn'> {
	const { db, settings, now } = services;

	/** Spends the challenge that the passkey signed, and runs the library's check against it. */
	async function verify<R extends { verified: boolean }>(
		clientData: string,
		check: (expected: Expectations) => Promise<R>
	): Promise<R & { verified: true }> {
		try {
			const { challenge, origin } = decodeClientDataJSON(clientData);
			if (!db.takeChallenge(challenge, now()))
				throw new Error('the challenge has expired or was used');
			if (!isOwnOrigin(settings, origin))
				throw new Error('it was used at an address that is not this server’s');
			const result = await check({
				expectedChallenge: challenge,
				expectedOrigin: origin,
				expectedRPID: relyingPartyOf(settings),
				requireUserVerification: true,
			});
			if (!result.verified) throw new Error('the signature is wrong');
			return result as R & { verified: true };
		} catch (error) {
			return refuse(
				400,
				`The passkey was not accepted: ${error instanceof Error ? error.message : 'it is malformed'}.`
			);
		}
	}

	return {
		challenge() {
			const challenge = randomId();
			db.addChallenge(challenge, now(), now() + CHALLENGE_LIFE);
			return { challenge, rpId: relyingPartyOf(settings) };
		},

		async register({ accountId, passkey, device, recovery }) {
			const { registrationInfo } = await verify(passkey.response.clientDataJSON, (expected) =>
				verifyRegistrationResponse({
					response: passkey,
					supportedAlgorithmIDs: ES256_AND_RS256,
					...expected,
				})
			);
			const { id, publicKey, counter } = registrationInfo.credential;
			return db.atomically(() => {
				if (db.account(accountId) || db.passkey(id))
					refuse(409, 'That account already exists. Sign in instead.');
				db.addAccount(
					{
						id: accountId,
						recoveryHash: hashOf(recovery.proof),
						wrappedKey: recovery.wrappedKey,
					},
					{ id, accountId, publicKey: isoBase64URL.fromBuffer(publicKey), counter }
				);
				return startSession(services, accountId, device, true);
			});
		},

		async signIn({ passkey, device }) {
			const stored =
				db.passkey(passkey.id) ??
				refuse(404, 'No account has this passkey. It may have been deleted.');
			const credential = { ...stored, publicKey: isoBase64URL.toBuffer(stored.publicKey) };
			const { authenticationInfo } = await verify(
				passkey.response.clientDataJSON,
				(expected) =>
					verifyAuthenticationResponse({ response: passkey, credential, ...expected })
			);
			return db.atomically(() => {
				db.setPasskeyCounter(stored.id, authenticationInfo.newCounter);
				return startSession(services, stored.accountId, device, false);
			});
		},
	};
}
