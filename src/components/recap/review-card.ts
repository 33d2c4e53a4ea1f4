import { diffOf } from '@/domain/entries';
import { writeMoney } from '@/domain/money/format';
import type { Notation } from '@/domain/money/notation';
import type { Review } from '@/domain/reviews';

import type { CardContent } from './card';

/** The card of a week or a year. */
export function reviewCard(
	heading: string,
	{ total, count, biggestSkip }: Review,
	notation: Notation
): CardContent {
	return {
		heading,
		amount: total,
		caption:
			count === 0
				? 'Nothing logged'
				: `kept in ${count} ${count === 1 ? 'entry' : 'entries'}`,
		note: biggestSkip && {
			name: `Biggest skip · ${writeMoney(diffOf(biggestSkip), notation)}`,
			words: biggestSkip.label,
		},
	};
}
