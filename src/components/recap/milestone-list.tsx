import type { ReactNode } from 'react';

import { dateWords } from '@/domain/date-words';
import { percentOf } from '@/domain/goals';
import { allMilestones, isReached } from '@/domain/milestones';
import { writeMoney } from '@/domain/money/format';
import type { Reached } from '@/domain/reviews';
import { allTimeTotal } from '@/domain/totals';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { FormSheet, useSaving } from '../sheet/form-sheet';
import { openSheet } from '../sheet/sheet-state';
import { Bar } from '../ui/bar';
import { IconButton } from '../ui/button';
import { IconDisc } from '../ui/icon';
import { Row } from '../ui/row';
import { SharedCard } from './shared-card';

function MilestoneSheet({
	milestone: { goal, threshold },
	date,
}: {
	milestone: Reached;
	date: string;
}): ReactNode {
	return (
		<FormSheet title="Milestone" saving={useSaving()} operators={false}>
			<SharedCard
				action="Share milestone"
				heading={goal ? 'Goal reached' : 'Milestone reached'}
				amount={threshold}
				caption={`kept by ${date}`}
				note={goal && { name: 'Saved for', words: goal.name }}
			/>
		</FormSheet>
	);
}

export function MilestoneRow({ milestone }: { milestone: Reached }): ReactNode {
	const notation = useBook((book) => book.notation);
	const locale = useBook((book) => book.region.locale);
	const today = useClock((clock) => clock.today);
	const amount = writeMoney(milestone.threshold, notation);
	const title = milestone.goal?.name ?? `${amount} kept`;
	const date = dateWords(milestone.day, today, locale);
	return (
		<Row
			testID="milestone-row"
			lead={<IconDisc name={milestone.goal ? 'target' : 'award'} tone="kept" />}
			title={title}
			detail={milestone.goal ? `${amount}, reached ${date}` : `Reached ${date}`}
			trail={
				<IconButton
					name={`Share ${title}`}
					icon="share"
					onPress={() => openSheet(<MilestoneSheet milestone={milestone} date={date} />)}
				/>
			}
		/>
	);
}

export function NextMilestone(): ReactNode {
	const notation = useBook((book) => book.notation);
	const totals = useBook((book) => book.digest.totals);
	const next = allMilestones([]).find((step) => !isReached(step, totals));
	if (!next) return null;
	const kept = allTimeTotal(totals);
	return (
		<Row
			testID="next-milestone"
			lead={<IconDisc name="flag" tone="waiting" />}
			title={`Next: ${writeMoney(next.threshold, notation)}`}
			detail={`${writeMoney(kept, notation)} so far`}
		>
			<Bar percent={percentOf(kept, next.threshold)} />
		</Row>
	);
}
