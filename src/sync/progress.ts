import { type Head, logLength } from '@/db/head';

/** How far this device has synced. It is stored in the ledger's head, with the records it covers. */
export interface SyncProgress {
	accountId: string;
	enabled: boolean;
	/** `lost` is a session that ended without the user knowing, which Home then tells them. */
	session: 'open' | 'lost' | 'closed';
	/** The server's sequence number, up to which blobs have been taken in. */
	cursor: number;
	/** The queue is the ledger's own log: rows from this position on have yet to be sent. */
	sent: number;
	/** Rows before this are sent even if they were pulled, since that was from somewhere else. */
	resendBelow: number;
	/** Blobs that could not be read. They stay on the server. */
	setAside: string[];
	/** The app version that set them aside. Another version tries them again. */
	setAsideBy: string;
	/** Rules or their entries were pulled, and have yet to be checked against each other. */
	rulesUnchecked: boolean;
	/** A change of Plus that the account has yet to hear of. */
	plusUnsent: boolean | null;
}

export function progressOf({ sync }: Pick<Head, 'sync'>): SyncProgress | null {
	return sync as SyncProgress | null;
}

/** The part of the progress that has everything exchanged again. */
export function fromTheStart(
	head: Head
): Pick<SyncProgress, 'cursor' | 'sent' | 'resendBelow' | 'setAside'> {
	return { cursor: 0, sent: 0, resendBelow: logLength(head), setAside: [] };
}

/** The progress on signing in: as it was for the same account, and from the start for another. */
export function progressOnJoining(head: Head, accountId: string): SyncProgress {
	const earlier = progressOf(head);
	const fresh = {
		accountId,
		enabled: true,
		setAsideBy: '',
		rulesUnchecked: false,
		plusUnsent: null,
		...fromTheStart(head),
	};
	const progress = earlier?.accountId === accountId ? earlier : fresh;
	return {
		...progress,
		session: 'open',
		plusUnsent: head.device.plusActive || progress.plusUnsent,
	};
}
