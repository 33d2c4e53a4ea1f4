import { type ReactNode, useState } from 'react';

import { shiftDays, weekOf } from '@/domain/calendar';
import { weekWords } from '@/domain/date-words';
import type { Entry } from '@/domain/records';
import { milestonesReached, reviewOf } from '@/domain/reviews';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { Choices } from '../form/choices';
import { WithEntries } from '../history/with-entries';
import { Screen } from '../ui/screen';
import { Divider, Section } from '../ui/section';
import { MilestoneRow, NextMilestone } from './milestone-list';
import { reviewCard } from './review-card';
import { SharedCard } from './shared-card';

const WEEKS = [
	{ value: 'this', label: 'This week' },
	{ value: 'last', label: 'Last week' },
] as const;

function WeekRecap({ entries }: { entries: readonly Entry[] }): ReactNode {
	const { notation, region, weekStart } = useBook();
	const today = useClock((clock) => clock.today);
	const [week, setWeek] = useState<'this' | 'last'>('this');
	const first = shiftDays(weekOf(today, weekStart), week === 'this' ? 0 : -7);
	const review = reviewOf(entries, first, shiftDays(first, 6));
	return (
		<Section>
			<Choices name="Week" options={WEEKS} value={week} onChange={setWeek} />
			<SharedCard
				action="Share recap"
				{...reviewCard(weekWords(first, today, region.locale), review, notation)}
			/>
		</Section>
	);
}

export default function RecapScreen(): ReactNode {
	const goals = useBook((book) => book.digest.standing.goal);
	return (
		<Screen title="Recap & milestones">
			<WithEntries>
				{(entries) => (
					<>
						<WeekRecap entries={entries} />
						<Divider title="Milestones" />
						<NextMilestone />
						{milestonesReached(entries, goals).map((milestone) => (
							<MilestoneRow key={milestone.id} milestone={milestone} />
						))}
					</>
				)}
			</WithEntries>
		</Screen>
	);
}
