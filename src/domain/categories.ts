import { type Checked, refused } from './checked';
import { checkLabel, foldLabel } from './label';
import type { Category } from './records';

/** No red, and nothing near the terracotta of actions. */
const COLORS = [
	'#276B3F',
	'#285A83',
	'#6A4C93',
	'#1F7A7A',
	'#7A6A1F',
	'#4F7D1E',
	'#3F4FA8',
	'#5C6670',
];

/** The colour that the fewest categories have. */
export function nextColor(categories: readonly Category[]): string {
	const uses = (color: string): number =>
		categories.filter((category) => category.color === color).length;
	return COLORS.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

export function checkCategoryName(typed: string, others: readonly Category[]): Checked<string> {
	const name = checkLabel(typed, 'name');
	const twin = name.ok && others.find((other) => foldLabel(other.name) === foldLabel(name.value));
	return twin ? refused(`You already have a category called “${twin.name}”.`) : name;
}

/** Tells an entry's category, or null where it has none or that one was deleted. */
export function categoryResolver(
	categories: readonly Category[]
): (entry: { categoryId: string | null }) => Category | null {
	const byId = new Map<string | null, Category>(
		categories.map((category) => [category.id, category])
	);
	return ({ categoryId }) => byId.get(categoryId) ?? null;
}
