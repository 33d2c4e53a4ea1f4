import { type Day, daysBetween, shiftDays, shiftMonths } from './calendar';
import { type Entry, isLive, type RecurringRule, type RuleSpan, type RuleTerms } from './records';

export const BACKFILL_LIMIT = 24;

/** Stamps below this come from generating and correcting. Any edit or deletion is far above it. */
const FIRST_USER_STAMP = 1_000_000;

export function termsOf({
	label,
	amountMinor,
	decimals,
	interval,
	startDate,
	categoryId,
	goalId,
}: RuleTerms): RuleTerms {
	return { label, amountMinor, decimals, interval, startDate, categoryId, goalId };
}

export function isActive({ spans }: Pick<RecurringRule, 'spans'>): boolean {
	return spans.at(-1)?.through === null;
}

/** The spans once a rule takes these terms today. What it has earned so far stays as it was. */
export function spansAfterEdit(
	rule: RecurringRule | undefined,
	terms: RuleTerms,
	active: boolean,
	today: Day
): RuleSpan[] {
	if (!rule) return active ? [{ ...terms, after: terms.startDate, through: null }] : [];
	const same = JSON.stringify(termsOf(rule)) === JSON.stringify(termsOf(terms));
	if (same && active === isActive(rule)) return rule.spans;
	const closed = rule.spans
		.map((span) => ({ ...span, through: span.through ?? today }))
		.filter(({ after, through }) => through > after);
	return active ? [...closed, { ...terms, after: today, through: null }] : closed;
}

/** Each is counted from the start date, so the 31st comes back after a short month. */
function* occurrences({ interval, startDate }: RuleTerms, after: Day): Generator<Day, never> {
	const weekly = interval === 'weekly';
	const passed = Math.floor(daysBetween(startDate, after) / (weekly ? 7 : 31));
	for (let count = Math.max(1, passed); ; count += 1) {
		const day = weekly ? shiftDays(startDate, 7 * count) : shiftMonths(startDate, count);
		if (day > after) yield day;
	}
}

export function nextOccurrenceOf(rule: RecurringRule, today: Day): Day {
	return occurrences(rule, today).next().value;
}

/** Every device makes the same entry for the same rule and date, down to its id and stamp. */
function entryOn(
	day: Day,
	ruleId: string,
	{ label, amountMinor, decimals, categoryId, goalId }: RuleTerms
): Entry {
	return {
		kind: 'entry',
		id: `${ruleId}/${day}`,
		label,
		plannedMinor: amountMinor,
		actualMinor: 0,
		decimals,
		day,
		source: 'recurring',
		createdAt: Date.parse(day),
		updatedAt: 0,
		deletedAt: null,
		categoryId,
		goalId,
	};
}

/** The entries that a rule earns later than `after` and up to `through`, oldest first. */
export function earnedBy(rule: RecurringRule, after: Day | undefined, through: Day): Entry[] {
	const earned = new Map<Day, Entry>();
	for (const span of rule.spans) {
		const last = span.through && span.through < through ? span.through : through;
		for (const day of occurrences(span, after && after > span.after ? after : span.after)) {
			if (day > last) break;
			if (!earned.has(day)) earned.set(day, entryOn(day, rule.id, span));
		}
	}
	return [...earned.values()];
}

/**
 * Which of a rule's due entries to create: those after the last that exists, deleted or not, and
 * the latest 24 at most. Earlier gaps were left on purpose, here or on another device.
 */
export function catchUp(
	due: readonly Entry[],
	exists: (id: string) => boolean
): { entries: Entry[]; leftOut: number } {
	const missing = due.slice(due.findLastIndex(({ id }) => exists(id)) + 1);
	return {
		entries: missing.slice(-BACKFILL_LIMIT),
		leftOut: Math.max(0, missing.length - BACKFILL_LIMIT),
	};
}

/**
 * Corrects entries that a device generated before it learnt of a pause or an edit. Entries that
 * the user has touched are theirs, and stay.
 */
export function correctionsFor(
	entries: readonly Entry[],
	findRule: (id: string) => RecurringRule | undefined
): Entry[] {
	return entries.flatMap((entry) => {
		if (entry.source !== 'recurring' || entry.updatedAt >= FIRST_USER_STAMP) return [];
		const rule = findRule(entry.id.split('/')[0]!);
		if (!rule) return [];
		const [earned] = earnedBy(rule, shiftDays(entry.day, -1), entry.day);
		const updatedAt = entry.updatedAt + 1;
		if (!earned) return isLive(entry) ? { ...entry, deletedAt: updatedAt, updatedAt } : [];
		const fields = [
			'label',
			'plannedMinor',
			'decimals',
			'categoryId',
			'goalId',
			'deletedAt',
		] as const;
		return fields.every((field) => earned[field] === entry[field])
			? []
			: { ...earned, updatedAt };
	});
}
