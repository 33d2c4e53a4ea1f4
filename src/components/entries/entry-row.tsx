import { memo, type ReactNode } from 'react';

import { dayWords } from '@/domain/date-words';
import { diffOf } from '@/domain/entries';
import { toMills } from '@/domain/money/amounts';
import { writeFigure } from '@/domain/money/format';
import type { Entry } from '@/domain/records';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { openSheet } from '../sheet/sheet-state';
import { EntrySheet } from '../shell/parts';
import { Kept } from '../ui/figure';
import { IconDisc, type IconName } from '../ui/icon';
import { Row } from '../ui/row';

function iconFor({ source, actualMinor, plannedMinor }: Entry): IconName {
	if (source === 'recurring') return 'repeat';
	if (actualMinor === 0) return 'check';
	return actualMinor < plannedMinor ? 'scissors' : 'shopping-bag';
}

export const EntryRow = memo(function EntryRow({
	entry,
	readOnly,
}: {
	entry: Entry;
	readOnly?: boolean;
}): ReactNode {
	const notation = useBook((book) => book.notation);
	const locale = useBook((book) => book.region.locale);
	const today = useClock((clock) => clock.today);
	const diff = diffOf(entry);
	const figure = (minor: number): string => writeFigure(toMills(minor, entry.decimals), notation);
	return (
		<Row
			testID="entry-row"
			lead={<IconDisc name={iconFor(entry)} tone={diff.isZero() ? 'quiet' : 'kept'} />}
			title={entry.label}
			value={<Kept amount={diff} />}
			detail={`${figure(entry.plannedMinor)} planned · ${figure(entry.actualMinor)} spent`}
			aside={dayWords(entry.day, today, locale)}
			onPress={readOnly ? undefined : () => openSheet(<EntrySheet entry={entry} />)}
		/>
	);
});
