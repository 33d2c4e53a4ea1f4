import { type Mills, toMills } from './money/amounts';
import type { Goal } from './records';
import { allTimeTotal, goalTotal, type Totals } from './totals';

const THRESHOLDS = [50, 100, 250, 500, 1000, 2500, 5000];

export interface Milestone {
	id: string;
	threshold: Mills;
	/** Set where the milestone is a goal's target and not a step of the overall total. */
	goal?: Goal;
}

export function goalTarget(goal: Goal): Mills {
	return toMills(goal.targetMinor, goal.decimals);
}

export function allMilestones(goals: readonly Goal[]): Milestone[] {
	return [
		...THRESHOLDS.map((units) => ({ id: `total/${units}`, threshold: toMills(units, 0) })),
		...goals.map((goal) => ({ id: `goal/${goal.id}`, threshold: goalTarget(goal), goal })),
	];
}

/** A milestone stands while the entries that earned it stand. */
export function isReached({ goal, threshold }: Milestone, totals: Totals): boolean {
	return (goal ? goalTotal(totals, goal.id) : allTimeTotal(totals)).gte(threshold);
}

export function milestonesCrossed(
	goals: readonly Goal[],
	before: Totals,
	after: Totals
): Milestone[] {
	return allMilestones(goals).filter(
		(step) => !isReached(step, before) && isReached(step, after)
	);
}
