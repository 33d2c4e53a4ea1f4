import type { RequestOf, Session } from '../src/sync/wire';
import { hashOf, MINUTE, randomId, refuse, type Services } from './context';
import type { DeviceRow } from './database';

const DAY = 24 * 60 * MINUTE;
/** Since it was last used. */
const APPROVED_SESSION = 90 * DAY;
const UNAPPROVED_SESSION = 60 * MINUTE;
const UNAPPROVED_DEVICES = 5;

export function approvedUntil(now: number): Pick<DeviceRow, 'approved' | 'sessionEndsAt' | 'code'> {
	return { approved: true, sessionEndsAt: now + APPROVED_SESSION, code: null };
}

/** Signs a device in. It is approved if it is the first, or shows the secret of one that was. */
export function startSession(
	{ db, now }: Services,
	accountId: string,
	device: RequestOf<'signIn'>['device'],
	first: boolean
): Session {
	const account = db.account(accountId) ?? refuse(404, 'That account no longer exists.');
	const token = randomId();
	const row = {
		name: device.name,
		publicKey: device.publicKey,
		secretHash: hashOf(device.secret),
		tokenHash: hashOf(token),
	};
	const devices = db.devicesOf(accountId);
	const known = devices.find(
		({ approved, secretHash }) => approved && secretHash === row.secretHash
	);
	const deviceId = known?.id ?? randomId();
	if (known) {
		db.updateDevice(deviceId, { ...row, ...approvedUntil(now()) });
	} else {
		const unapproved = devices
			.filter(({ approved }) => !approved)
			.sort((a, b) => b.sessionEndsAt - a.sessionEndsAt);
		for (const { id } of unapproved.slice(UNAPPROVED_DEVICES - 1)) db.deleteDevice(id);
		const standing = first
			? approvedUntil(now())
			: { approved: false, sessionEndsAt: now() + UNAPPROVED_SESSION };
		db.addDevice({ id: deviceId, accountId, ...row, ...standing });
	}
	return { token, deviceId, approved: first || known !== undefined, plus: account.plus };
}

/** The device whose session the `Authorization` header names, if that session is still open. */
export function deviceInSession({ db, now }: Services, authorization = ''): DeviceRow | undefined {
	const device = db.deviceByToken(hashOf(authorization.replace(/^Bearer /, '')));
	if (!device || device.sessionEndsAt <= now()) return undefined;
	// Renewed daily at most, so that a pull is not a write.
	if (device.approved && device.sessionEndsAt < now() + APPROVED_SESSION - DAY)
		db.updateDevice(device.id, approvedUntil(now()));
	return device;
}
