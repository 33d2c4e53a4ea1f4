import type { ReactElement, ReactNode } from 'react';
import { SectionList } from 'react-native';

import type { Day } from '@/domain/calendar';
import { weekWords } from '@/domain/date-words';
import type { Mills } from '@/domain/money/amounts';
import type { Entry } from '@/domain/records';
import { groupByWeek, type Week } from '@/domain/weeks';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { EntryRow } from '../entries/entry-row';
import { Kept } from '../ui/figure';
import { Spread } from '../ui/row';
import { useScrollPadding } from '../ui/screen';
import { Heading } from '../ui/words';

function WeekBand({ first, total }: { first: Day; total: Mills }): ReactNode {
	const locale = useBook((book) => book.region.locale);
	const today = useClock((clock) => clock.today);
	return (
		<Spread className="border-b border-rule bg-wash px-5 py-2">
			<Heading variant="caps" tone="quiet" className="shrink">
				{weekWords(first, today, locale)}
			</Heading>
			<Kept amount={total} />
		</Spread>
	);
}

interface Props {
	entries: readonly Entry[];
	subtotal: (week: Week) => Mills;
	/** Entries before this day are read-only. */
	editableFrom?: Day;
	empty: ReactElement;
	footer?: ReactElement;
}

export function WeekList({
	entries,
	subtotal,
	editableFrom = '',
	empty,
	footer,
}: Props): ReactNode {
	const weekStart = useBook((book) => book.weekStart);
	const padding = useScrollPadding();
	const sections = groupByWeek(entries, weekStart).map((week) => ({
		key: week.first,
		week,
		data: week.entries,
	}));
	return (
		<SectionList
			sections={sections}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <EntryRow entry={item} readOnly={item.day < editableFrom} />}
			renderSectionHeader={({ section: { week } }) => (
				<WeekBand first={week.first} total={subtotal(week)} />
			)}
			ListEmptyComponent={empty}
			ListFooterComponent={footer}
			stickySectionHeadersEnabled
			initialNumToRender={12}
			windowSize={7}
			contentContainerStyle={padding}
		/>
	);
}
