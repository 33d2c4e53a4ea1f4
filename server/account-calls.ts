import { randomInt } from 'node:crypto';

import { type CallName, type Device, LIMITS } from '../src/sync/wire';
import { type Handlers, hashOf, MINUTE, refuse, type Services } from './context';
import type { DeviceRow } from './database';
import { approvedUntil } from './sessions';

const REQUEST_LIFE = 10 * MINUTE;

type Names = Exclude<CallName, 'challenge' | 'register' | 'signIn' | 'push' | 'pull' | 'readBlob'>;

function listed({ id, name, approved, publicKey }: DeviceRow): Device {
	return { id, name, approved, publicKey };
}

/** Approvals, devices, recovery and the entitlement. A device is only ever found within the caller's account. */
export function accountCalls({ db, now }: Services): Handlers<Names> {
	const isAsking = ({ approved, denied, requestEndsAt }: DeviceRow): boolean =>
		!approved && !denied && (requestEndsAt ?? 0) > now();

	function requestOf(caller: DeviceRow, deviceId: string): DeviceRow {
		const device = db.devicesOf(caller.accountId).find(({ id }) => id === deviceId);
		return device && isAsking(device)
			? device
			: refuse(404, 'That request has expired, or was already answered.');
	}

	return {
		requestApproval(_request, caller) {
			if (caller.approved) refuse(409, 'This device is already approved.');
			if (caller.denied)
				refuse(403, 'The request was denied. Sign in again to make a new one.');
			const code = String(randomInt(1_000_000)).padStart(6, '0');
			db.updateDevice(caller.id, { code, requestEndsAt: now() + REQUEST_LIFE });
			return { code };
		},

		readApproval(_request, caller) {
			const state = caller.approved
				? 'approved'
				: caller.denied
					? 'denied'
					: isAsking(caller)
						? 'pending'
						: 'expired';
			return { state, grant: caller.grant };
		},

		approve({ deviceId, grant }, caller) {
			const { id } = requestOf(caller, deviceId);
			if (
				db.devicesOf(caller.accountId).filter(({ approved }) => approved).length >=
				LIMITS.devices
			) {
				refuse(409, `An account can have ${LIMITS.devices} devices. Remove one first.`);
			}
			db.updateDevice(id, { ...approvedUntil(now()), grant });
			return {};
		},

		deny({ deviceId }, caller) {
			db.updateDevice(requestOf(caller, deviceId).id, { denied: true, code: null });
			return {};
		},

		recover({ proof }, caller) {
			const account = db.account(caller.accountId)!;
			if (hashOf(proof) !== account.recoveryHash)
				refuse(403, 'These are not this account’s latest recovery words.');
			// With every old device lost, nobody could make room; so the longest unused one gives way.
			const others = db
				.devicesOf(account.id)
				.filter(({ id, approved }) => approved && id !== caller.id);
			db.atomically(() => {
				for (const { id } of others
					.sort((a, b) => b.sessionEndsAt - a.sessionEndsAt)
					.slice(LIMITS.devices - 1))
					db.deleteDevice(id);
				db.updateDevice(caller.id, approvedUntil(now()));
			});
			return { wrappedKey: account.wrappedKey };
		},

		setRecovery({ proof, wrappedKey }, caller) {
			db.updateAccount(caller.accountId, { recoveryHash: hashOf(proof), wrappedKey });
			return {};
		},

		listDevices(_request, caller) {
			const all = db.devicesOf(caller.accountId);
			return {
				devices: all.filter(({ approved }) => approved).map(listed),
				requests: all
					.filter(isAsking)
					.map((device) => ({ ...listed(device), code: device.code! })),
			};
		},

		removeDevice({ deviceId }, caller) {
			if (!db.devicesOf(caller.accountId).some(({ id }) => id === deviceId))
				refuse(404, 'That device is no longer on the account.');
			db.deleteDevice(deviceId);
			return {};
		},

		signOut({ forget }, caller) {
			if (forget || !caller.approved) db.deleteDevice(caller.id);
			else db.updateDevice(caller.id, { tokenHash: null });
			return {};
		},

		readPlus: (_request, caller) => ({ plus: db.account(caller.accountId)!.plus }),

		setPlus({ plus }, caller) {
			db.updateAccount(caller.accountId, { plus });
			return {};
		},

		deleteAccount(_request, caller) {
			db.deleteAccount(caller.accountId);
			return {};
		},
	};
}
