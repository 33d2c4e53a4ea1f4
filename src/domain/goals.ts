import { type Day, daysBetween } from './calendar';
import type { Mills } from './money/amounts';
import type { Goal } from './records';

export const PHOTO_BYTES = 200_000;
export const WEEKS = 52;
/** 1 + 2 + … + 52. */
export const CHALLENGE_UNITS = (WEEKS * (WEEKS + 1)) / 2;

/** A 52-week goal's current week and the units it expects. None for other goals, or after week 52. */
export function challengeWeek(
	{ type, startDate }: Goal,
	today: Day
): { week: number; units: number } | undefined {
	const week = Math.max(1, Math.floor(daysBetween(startDate, today) / 7) + 1);
	if (type === 'normal' || week > WEEKS) return undefined;
	return { week, units: type === 'week52Small' ? week : WEEKS + 1 - week };
}

/** Rounded down, so that 100 means reached. */
export function percentOf(part: Mills, whole: Mills): number {
	return whole.isZero() ? 0 : Math.min(100, part.times(100).idiv(whole).toNumber());
}
