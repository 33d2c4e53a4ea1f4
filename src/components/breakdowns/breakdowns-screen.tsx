import type { ReactNode } from 'react';

import { byCategory, lastTwelveMonths } from '@/domain/breakdowns';
import { monthWords } from '@/domain/date-words';
import { percentOf } from '@/domain/goals';
import type { Entry } from '@/domain/records';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';
import { palette } from '@/theme/tokens';

import { WithEntries } from '../history/with-entries';
import { PlusScreen } from '../plus/plus-screen';
import { Bar } from '../ui/bar';
import { Kept } from '../ui/figure';
import { Row, Spread } from '../ui/row';
import { Divider, Section } from '../ui/section';
import { Hint } from '../ui/words';
import { MonthLine } from './month-line';

function CategoryBars({ entries }: { entries: readonly Entry[] }): ReactNode {
	const shares = byCategory(
		entries,
		useBook((book) => book.digest.standing.category)
	);
	return shares.map(({ category, total }) => (
		<Row
			key={category?.id ?? 'none'}
			testID="category-total"
			title={category?.name ?? 'No category'}
			value={<Kept amount={total} />}
		>
			<Bar
				percent={percentOf(total, shares[0]!.total)}
				color={category?.color ?? palette.edge}
				height={14}
			/>
		</Row>
	));
}

function Months(): ReactNode {
	const locale = useBook((book) => book.region.locale);
	const months = lastTwelveMonths(
		useBook((book) => book.digest.totals),
		useClock((clock) => clock.today)
	);
	return (
		<>
			<Section title="By month">
				<MonthLine totals={months.map(({ total }) => total)} />
				<Spread>
					<Hint>{monthWords(months[0]!.month, locale)}</Hint>
					<Hint>{monthWords(months.at(-1)!.month, locale)}</Hint>
				</Spread>
			</Section>
			{[...months].reverse().map(({ month, total }) => (
				<Row
					key={month}
					testID="month-row"
					title={monthWords(month, locale)}
					value={<Kept amount={total} />}
				/>
			))}
		</>
	);
}

export default function BreakdownsScreen(): ReactNode {
	const empty = useBook((book) => book.digest.entryCount === 0);
	return (
		<PlusScreen
			title="Breakdowns"
			icon="bar-chart-2"
			purpose="Charts of what you have kept, by category and month by month, from your first entry on."
			empty={empty}
		>
			<Divider title="By category, all time" />
			<WithEntries>{(entries) => <CategoryBars entries={entries} />}</WithEntries>
			<Months />
		</PlusScreen>
	);
}
