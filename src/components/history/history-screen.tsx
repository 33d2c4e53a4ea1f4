import type { ReactNode } from 'react';

import { weekTotal } from '@/domain/totals';
import { freeEntries } from '@/domain/weeks';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { Screen } from '../ui/screen';
import { Blank } from '../ui/section';
import { WeekList } from './week-list';
import { WithEntries } from './with-entries';

export default function HistoryScreen(): ReactNode {
	const totals = useBook((book) => book.digest.totals);
	const today = useClock((clock) => clock.today);
	return (
		<Screen title="History" scrolls={false}>
			<WithEntries>
				{(entries) => (
					<WeekList
						entries={freeEntries(entries, today)}
						subtotal={({ first }) => weekTotal(totals, first)}
						empty={
							<Blank
								icon="list"
								title="Nothing here yet"
								text="What you log on Home is listed here, week by week."
							/>
						}
					/>
				)}
			</WithEntries>
		</Screen>
	);
}
