import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { categoryResolver } from '@/domain/categories';
import { totalOf } from '@/domain/entries';
import type { Entry } from '@/domain/records';
import { weekTotal } from '@/domain/totals';
import { firstFreeDay, FREE_DAYS, freeEntries } from '@/domain/weeks';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';
import { exportCsv } from '@/store/export';

import { Select } from '../form/select';
import { TaskButton } from '../form/task-button';
import { GetPlus } from '../plus/plus-offer';
import { LapseNote } from '../plus/plus-screen';
import { Screen } from '../ui/screen';
import { Blank, Section } from '../ui/section';
import { Hint } from '../ui/words';
import { WeekList } from './week-list';
import { WithEntries } from './with-entries';

const EMPTY = (
	<Blank
		icon="list"
		title="Nothing here yet"
		text="What you log on Home is listed here, week by week."
	/>
);

function RecentHistory({ entries }: { entries: readonly Entry[] }): ReactNode {
	const totals = useBook((book) => book.digest.totals);
	const today = useClock((clock) => clock.today);
	const footer = (
		<Section>
			<Hint className="text-center">
				These are the last {FREE_DAYS} days. Older entries are kept and count in every
				total; Plus lists and exports them all.
			</Hint>
			<GetPlus />
		</Section>
	);
	return (
		<WeekList
			entries={freeEntries(entries, today)}
			subtotal={({ first }) => weekTotal(totals, first)}
			empty={EMPTY}
			footer={footer}
		/>
	);
}

function FullHistory({ entries }: { entries: readonly Entry[] }): ReactNode {
	const categories = useBook((book) => book.digest.standing.category);
	const lapsed = useBook((book) => book.tier === 'lapsed');
	const today = useClock((clock) => clock.today);
	const [chosen, setChosen] = useState('all');
	const options = [
		{ value: 'all', label: 'All categories' },
		...categories.map(({ id, name }) => ({ value: id, label: name })),
		{ value: 'none', label: 'No category' },
	];
	const filter = options.some(({ value }) => value === chosen) ? chosen : 'all';
	const categoryOf = categoryResolver(categories);
	const shown =
		filter === 'all'
			? entries
			: entries.filter((entry) => (categoryOf(entry)?.id ?? 'none') === filter);
	return (
		<>
			<LapseNote />
			{categories.length > 0 && (
				<View className="border-b border-rule px-5 py-3">
					<Select name="Show" options={options} value={filter} onChange={setChosen} />
				</View>
			)}
			<WeekList
				key={filter}
				entries={shown}
				subtotal={(week) => totalOf(week.entries)}
				editableFrom={lapsed ? firstFreeDay(today) : undefined}
				empty={EMPTY}
			/>
		</>
	);
}

export default function HistoryScreen(): ReactNode {
	const free = useBook((book) => book.tier === 'free');
	const actions = !free && (
		<TaskButton
			title="Export CSV"
			icon="share"
			job={exportCsv}
			fallback="The file could not be shared. Try again."
		/>
	);
	return (
		<Screen title="History" scrolls={false} actions={actions}>
			<WithEntries>
				{(entries) =>
					free ? <RecentHistory entries={entries} /> : <FullHistory entries={entries} />
				}
			</WithEntries>
		</Screen>
	);
}
