import { type Day, type Month, monthOf, shiftMonths } from './calendar';
import { categoryResolver } from './categories';
import { totalOf } from './entries';
import type { Mills } from './money/amounts';
import type { Category, Entry } from './records';
import { monthTotal, type Totals } from './totals';

/** What each category has kept, largest first. Null stands for entries without one. */
export function byCategory(
	entries: readonly Entry[],
	categories: readonly Category[]
): { category: Category | null; total: Mills }[] {
	const categoryOf = categoryResolver(categories);
	const groups = new Map<Category | null, Entry[]>();
	for (const entry of entries) {
		const category = categoryOf(entry);
		const group = groups.get(category);
		if (group) group.push(entry);
		else groups.set(category, [entry]);
	}
	return [...groups]
		.map(([category, group]) => ({ category, total: totalOf(group) }))
		.sort((a, b) => b.total.comparedTo(a.total) ?? 0);
}

/** This month and the eleven before it, oldest first. */
export function lastTwelveMonths(totals: Totals, today: Day): { month: Month; total: Mills }[] {
	return Array.from({ length: 12 }, (_, index) => {
		const month = monthOf(shiftMonths(today, index - 11));
		return { month, total: monthTotal(totals, month) };
	});
}
