import type { Digest } from './digest';
import { type Filing, UNFILED } from './records';
import type { Tier } from './settings';

/** The category and goal that a new entry takes over from an earlier one, where they still exist. */
export function carryFiling(
	{ categoryId, goalId }: Filing,
	{ standing }: Digest,
	tier: Tier
): Filing {
	if (tier !== 'plus') return UNFILED;
	return {
		categoryId: standing.category.some(({ id }) => id === categoryId) ? categoryId : null,
		goalId: standing.goal.some(({ id }) => id === goalId) ? goalId : null,
	};
}

export function filingOf({ categoryId, goalId }: Filing = UNFILED): Filing {
	return { categoryId, goalId };
}
