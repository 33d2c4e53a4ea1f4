import type { ReactNode } from 'react';

import { useBook } from '@/store/book';

import { EntryRow } from '../entries/entry-row';
import { Blank, Divider } from '../ui/section';

const SHOWN = 5;

export function LatestEntries(): ReactNode {
	const recent = useBook((book) => book.digest.recent);
	if (recent.length === 0) {
		return (
			<Blank
				icon="feather"
				title="Walked past something?"
				text="Log the coffee you skipped or the cheaper one you chose, and see what you kept add up."
			/>
		);
	}
	return (
		<>
			<Divider title="Latest" />
			{recent.slice(0, SHOWN).map((entry) => (
				<EntryRow key={entry.id} entry={entry} />
			))}
		</>
	);
}
