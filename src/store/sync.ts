import Constants from 'expo-constants';
import { create } from 'zustand';

import { logLength } from '@/db/head';
import { explain } from '@/domain/checked';
import { oneAtATime } from '@/domain/one-at-a-time';
import { breathe, onForeground } from '@/services/foreground';
import { onReconnect } from '@/services/network';
import { readPhoto, writePhoto } from '@/services/photos';
import { toBytes } from '@/sync/cipher';
import { Exchange } from '@/sync/exchange';
import { progressOf } from '@/sync/progress';
import { Sealer } from '@/sync/sealing';

import { ledger, useBook } from './book';
import { currentSession, loadIdentity, useSession } from './session';
import { noteLostSession, updateProgress } from './sync-progress';

/** Lets a save be drawn first, and gathers quick changes into one round. */
const AFTER_CHANGE_MS = 400;
const IDLE_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

export const useSyncStatus = create<{ running: boolean; problem?: string }>(() => ({
	running: false,
}));

async function syncOnce(): Promise<void> {
	const progress = progressOf(ledger().head);
	if (!progress) return;
	const session = await currentSession();
	if (!session) return noteLostSession();
	const { identity, call } = session;
	const plus = progress.plusUnsent;
	if (plus !== null) {
		await call('setPlus', { plus });
		await updateProgress(({ plusUnsent }) => ({
			plusUnsent: plusUnsent === plus ? null : plusUnsent,
		}));
	}
	if (!progress.enabled || useBook.getState().tier !== 'plus') return;
	await new Exchange({
		ledger: ledger(),
		call,
		sealer: new Sealer(toBytes(identity.accountKey)),
		accountId: identity.accountId,
		appVersion: Constants.expoConfig?.version ?? '',
		readPhoto,
		writePhoto,
		breathe,
	}).run();
}

/** Doubles with each failure. The jitter keeps devices from returning all at once after an outage. */
function retryDelay(failures: number): number {
	return (
		Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) *
		(0.75 + Math.random() / 4)
	);
}

/** What a new round is worth starting for: new rows, or a change in whether and where to sync. */
function reasonToSync(): string {
	const { head } = ledger();
	const progress = progressOf(head);
	const { identity } = useSession.getState();
	return JSON.stringify(
		progress && [
			logLength(head),
			progress.accountId,
			progress.enabled,
			progress.plusUnsent,
			head.device.plusActive,
			identity?.token,
		]
	);
}

/** Syncs after a change, on return, on reconnect and now and then. Returns the function that stops it. */
export function runSync(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let [failures, stopped, reason] = [0, false, reasonToSync()];

	const schedule = (delay: number): void => {
		clearTimeout(timer);
		if (!stopped && progressOf(ledger().head)) timer = setTimeout(() => void round(), delay);
	};
	const round = oneAtATime(async () => {
		const startedFor = reasonToSync();
		useSyncStatus.setState({ running: true });
		try {
			await syncOnce();
			failures = 0;
			useSyncStatus.setState({ running: false, problem: undefined });
			schedule(startedFor === reasonToSync() ? IDLE_MS : AFTER_CHANGE_MS);
		} catch (error) {
			failures += 1;
			useSyncStatus.setState({
				running: false,
				problem: explain(error, 'Sync failed, and will be tried again.'),
			});
			schedule(retryDelay(failures));
		}
	});
	const onChange = (): void => {
		const before = reason;
		reason = reasonToSync();
		if (reason !== before) schedule(AFTER_CHANGE_MS);
	};

	// A secure store that cannot be read now is read again by every round.
	loadIdentity().catch(() => useSession.setState({ identity: null }));
	schedule(0);
	const stops = [
		useBook.subscribe(onChange),
		useBook.subscribe(
			(now, before) =>
				now.epoch !== before.epoch &&
				useSession.setState({ identity: null, request: undefined })
		),
		useSession.subscribe(onChange),
		onForeground(() => schedule(0)),
		onReconnect(() => schedule(0)),
	];
	return () => {
		stopped = true;
		clearTimeout(timer);
		stops.forEach((stop) => stop());
	};
}
