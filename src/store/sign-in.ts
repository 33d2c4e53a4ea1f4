import { Refusal } from '@/domain/checked';
import { deviceName, syncServerUrl } from '@/services/network';
import { passkeys } from '@/services/passkeys';
import { toBytes } from '@/sync/cipher';
import { connect } from '@/sync/client';
import { type Enroller, type Identity, register, signIn } from '@/sync/enrolment';
import { hasOwnData, type MergeConcerns, prepareMerge } from '@/sync/joining';
import { progressOf } from '@/sync/progress';
import { Sealer } from '@/sync/sealing';

import { ledger } from './book';
import { notify } from './notices';
import { setPlus } from './plus';
import { loadIdentity, NO_SERVER, storeIdentity, syncServer, useSession } from './session';

/** Asks the user whether this device's data may be merged into the account. */
export type ConfirmMerge = (concerns: MergeConcerns) => Promise<boolean>;

/** Why signing in cannot work on this device, if it cannot. */
export function signInObstacle(): string | undefined {
	return passkeys.obstacle() ?? (syncServerUrl() ? undefined : NO_SERVER);
}

function enroller(): Enroller {
	return { server: syncServer(), passkeys, deviceName: deviceName() };
}

/** Until this has run, the device's earlier key and data are untouched. */
async function join(identity: Identity, confirm: ConfirmMerge): Promise<void> {
	const call = connect(syncServer(), identity.token ?? undefined);
	const merge = await prepareMerge(
		ledger(),
		identity.accountId,
		call,
		new Sealer(toBytes(identity.accountKey))
	);
	if (merge.concerns && !(await confirm(merge.concerns))) {
		useSession.setState({ request: undefined });
		await call('signOut', { forget: true });
		return notify({ title: 'Not signed in', detail: 'Nothing was merged.' });
	}
	await storeIdentity(identity);
	await merge.accept();
	useSession.setState({ request: undefined });
}

/** Returns the recovery words, which are stored nowhere; none if the user backed out. */
export async function createAccount(confirm: ConfirmMerge): Promise<string[] | undefined> {
	const moving = progressOf(ledger().head) !== null && hasOwnData(ledger());
	if (moving && !(await confirm({ otherAccount: true }))) return undefined;
	const made = await register(enroller());
	if (!made) return undefined;
	await join(made.identity, async () => true);
	return made.words;
}

/** Joins at once if this device was approved before, and otherwise asks for approval. */
export async function startSignIn(confirm: ConfirmMerge): Promise<void> {
	const result = await signIn(enroller(), (await loadIdentity()) ?? undefined);
	if (!result) return;
	const { candidate, identity } = result;
	if (candidate.session.plus) await setPlus(true);
	if (identity) return join(identity, confirm);
	const { code } = await candidate.call('requestApproval', {});
	useSession.setState({ request: { candidate, code } });
}

/** Looks whether the request has been answered, and joins if it was approved. */
export async function checkRequest(confirm: ConfirmMerge): Promise<void> {
	const { request } = useSession.getState();
	const result = await request?.candidate.readApproval();
	if (!result || result === 'pending' || useSession.getState().request !== request) return;
	if (result === 'denied') throw new Refusal('The request was denied on your other device.');
	if (result === 'expired')
		throw new Refusal(
			'The request has expired. Cancel and sign in again, or use your recovery words.'
		);
	await join(result, confirm);
}

export async function recoverAccount(secret: Uint8Array, confirm: ConfirmMerge): Promise<void> {
	const { request } = useSession.getState();
	if (request) await join(await request.candidate.recover(secret), confirm);
}

export function withdrawRequest(): void {
	// If the server does not hear of it, the request expires by itself.
	useSession
		.getState()
		.request?.candidate.call('signOut', { forget: true })
		.catch(() => {});
	useSession.setState({ request: undefined });
}
