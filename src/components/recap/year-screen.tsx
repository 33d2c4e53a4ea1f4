import type { ReactNode } from 'react';

import type { Entry } from '@/domain/records';
import { milestonesReached, reviewOf, yearUnderReview } from '@/domain/reviews';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { WithEntries } from '../history/with-entries';
import { Screen } from '../ui/screen';
import { Blank, Divider, Section } from '../ui/section';
import { Hint } from '../ui/words';
import { MilestoneRow } from './milestone-list';
import { reviewCard } from './review-card';
import { SharedCard } from './shared-card';

function YearReview({ entries, year }: { entries: readonly Entry[]; year: number }): ReactNode {
	const notation = useBook((book) => book.notation);
	const goals = useBook((book) => book.digest.standing.goal);
	const review = reviewOf(entries, `${year}-01-01`, `${year}-12-31`);
	const reached = milestonesReached(entries, goals).filter(
		({ goal, day }) => goal && day.startsWith(`${year}`)
	);
	return (
		<>
			<Section>
				<SharedCard
					action="Share year"
					{...reviewCard(`Total kept in ${year}`, review, notation)}
				/>
			</Section>
			<Divider title="Goals reached" />
			{reached.length === 0 && <Hint className="px-5 text-center">None in {year}.</Hint>}
			{reached.map((milestone) => (
				<MilestoneRow key={milestone.id} milestone={milestone} />
			))}
		</>
	);
}

export default function YearScreen(): ReactNode {
	const year = yearUnderReview(useClock((clock) => clock.today));
	return (
		<Screen title="Year in review">
			{year ? (
				<WithEntries>
					{(entries) => <YearReview entries={entries} year={year} />}
				</WithEntries>
			) : (
				<Blank
					icon="calendar"
					title="Opens on 1 December"
					text="From then until 31 January, you can look back on what you kept, your biggest skip and the goals you reached."
				/>
			)}
		</Screen>
	);
}
