import type { ReactNode } from 'react';

import { dayWords } from '@/domain/date-words';
import { toMills } from '@/domain/money/amounts';
import type { RecurringRule } from '@/domain/records';
import { isActive, nextOccurrenceOf } from '@/domain/recurring';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { PlusScreen, useEditor } from '../plus/plus-screen';
import { Kept } from '../ui/figure';
import { IconDisc } from '../ui/icon';
import { Row } from '../ui/row';
import { INTERVAL_NAMES, RuleSheet } from './rule-sheet';

function RuleRow({ rule }: { rule: RecurringRule }): ReactNode {
	const locale = useBook((book) => book.region.locale);
	const running = useBook((book) => book.tier === 'plus') && isActive(rule);
	const today = useClock((clock) => clock.today);
	const edit = useEditor(<RuleSheet rule={rule} />);
	return (
		<Row
			testID="rule-row"
			lead={
				running ? (
					<IconDisc name="repeat" tone="kept" />
				) : (
					<IconDisc name="pause" tone="quiet" />
				)
			}
			title={rule.label}
			value={<Kept amount={toMills(rule.amountMinor, rule.decimals)} />}
			detail={INTERVAL_NAMES[rule.interval]}
			aside={
				running
					? `Next: ${dayWords(nextOccurrenceOf(rule, today), today, locale)}`
					: 'Paused'
			}
			onPress={edit}
		/>
	);
}

export default function RecurringScreen(): ReactNode {
	const rules = useBook((book) => book.digest.standing.rule);
	return (
		<PlusScreen
			title="Recurring"
			icon="repeat"
			purpose="Cancelled a subscription? Add it once, and it keeps counting every week or month."
			empty={rules.length === 0}
			add={{ title: 'New recurring', sheet: <RuleSheet /> }}
		>
			{rules.map((rule) => (
				<RuleRow key={rule.id} rule={rule} />
			))}
		</PlusScreen>
	);
}
