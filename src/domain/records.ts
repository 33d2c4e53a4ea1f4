import type { Day, WeekStart } from './calendar';
import type { Decimals } from './money/amounts';

/** What every stored record has. Times are milliseconds since 1970. */
interface Stamped {
	id: string;
	/** Decides conflicts: the latest wins. 0 marks a value that the user never chose. */
	updatedAt: number;
	deletedAt: number | null;
}

/** Where an entry is filed. An id whose category or goal is gone counts as none. */
export interface Filing {
	categoryId: string | null;
	goalId: string | null;
}

export interface Entry extends Stamped, Filing {
	kind: 'entry';
	label: string;
	plannedMinor: number;
	actualMinor: number;
	decimals: Decimals;
	/** The local date when it was logged. Totals use this, so travel never moves an entry. */
	day: Day;
	source: 'log' | 'plan' | 'parked' | 'recurring';
	createdAt: number;
}

/** A plan, its parked item and its entry share one id, so one purchase gives one entry. */
export interface Plan extends Stamped {
	kind: 'plan';
	label: string;
	plannedMinor: number;
	decimals: Decimals;
	dueAt: number;
	state: 'pending' | 'answered' | 'parked' | 'cancelled';
	createdAt: number;
}

export interface ParkedItem extends Stamped {
	kind: 'parked';
	label: string;
	amountMinor: number;
	decimals: Decimals;
	nextAskAt: number;
	state: 'parked' | 'skipped' | 'bought';
	createdAt: number;
}

export interface Category extends Stamped {
	kind: 'category';
	name: string;
	/** `#RRGGBB`. */
	color: string;
	createdAt: number;
}

export interface Goal extends Stamped {
	kind: 'goal';
	name: string;
	targetMinor: number;
	decimals: Decimals;
	type: 'normal' | 'week52Small' | 'week52Big';
	startDate: Day;
	/** A UUID that names a JPEG in the app's own storage. A new photo gets a new id. */
	photoId: string | null;
	createdAt: number;
}

/** What a recurring rule earns, and when. */
export interface RuleTerms extends Filing {
	label: string;
	amountMinor: number;
	decimals: Decimals;
	interval: 'weekly' | 'monthly';
	startDate: Day;
}

/** A stretch in which a rule was active on these terms: later than `after`, up to `through`. */
export interface RuleSpan extends RuleTerms {
	after: Day;
	through: Day | null;
}

/** The terms are today's. The rule is active while its last span is open. */
export interface RecurringRule extends Stamped, RuleTerms {
	kind: 'rule';
	spans: RuleSpan[];
	createdAt: number;
}

/** A setting that follows the user to every device. */
export type Preference = Stamped & { kind: 'preference' } & (
		| { id: 'currency'; value: string }
		| { id: 'weekStart'; value: WeekStart }
	);

export type AnyRecord = Entry | Plan | ParkedItem | Category | Goal | RecurringRule | Preference;
export type Kind = AnyRecord['kind'];
export type RecordOf<K extends Kind> = Extract<AnyRecord, { kind: K }>;

/** A record as an action hands it in. The ledger stamps it. */
export type Draft<R extends AnyRecord = AnyRecord> = R extends unknown
	? Omit<R, 'updatedAt' | 'deletedAt'> & { deletedAt?: number | null }
	: never;

export const UNFILED: Filing = { categoryId: null, goalId: null };

export function isLive<R extends AnyRecord>(
	record: R | undefined
): record is R & { deletedAt: null } {
	return record?.deletedAt === null;
}
