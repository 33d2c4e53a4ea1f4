import type { Assertion, Attestation } from '@/sync/wire';

export interface Challenge {
	challenge: string;
	rpId: string;
}

/** The device's authenticator. Each call resolves to null if the user cancels. */
export interface Passkeys {
	/** Why passkeys cannot work here, if they cannot. */
	obstacle(): string | undefined;
	create(challenge: Challenge, userHandle: string): Promise<Attestation | null>;
	get(challenge: Challenge): Promise<Assertion | null>;
}
