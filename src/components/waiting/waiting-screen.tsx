import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { dueWords } from '@/domain/date-words';
import { toMills } from '@/domain/money/amounts';
import { writeMoney } from '@/domain/money/format';
import type { Waiting } from '@/domain/waiting';
import { useWaiting } from '@/hooks/use-waiting';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { openSheet } from '../sheet/sheet-state';
import { AnswerSheet } from '../shell/parts';
import { IconDisc } from '../ui/icon';
import { Row } from '../ui/row';
import { Screen, useScrollPadding } from '../ui/screen';
import { Blank } from '../ui/section';
import { Words } from '../ui/words';

function WaitingRow({ item }: { item: Waiting }): ReactNode {
	const notation = useBook((book) => book.notation);
	const region = useBook((book) => book.region);
	const moment = useClock();
	const isPlan = item.record.kind === 'plan';
	return (
		<Row
			testID="waiting-row"
			lead={<IconDisc name={isPlan ? 'clock' : 'pause'} tone="waiting" />}
			title={item.label}
			value={
				<Words variant="strong" tone="waiting" className="max-w-full">
					{writeMoney(toMills(item.minor, item.decimals), notation)}
				</Words>
			}
			detail={isPlan ? 'Planned' : 'Not sure yet'}
			aside={item.dueAt <= moment.now ? 'Due now' : dueWords(item.dueAt, moment, region)}
			onPress={() => openSheet(<AnswerSheet item={item} />)}
		/>
	);
}

export default function WaitingScreen(): ReactNode {
	return (
		<Screen title="Waiting" scrolls={false}>
			<FlatList
				data={useWaiting()}
				renderItem={({ item }) => <WaitingRow item={item} />}
				contentContainerStyle={useScrollPadding()}
				ListEmptyComponent={
					<Blank
						icon="clock"
						title="Nothing is waiting"
						text="Tap Plan or Not sure yet on Home, and we’ll ask later how it went."
					/>
				}
			/>
		</Screen>
	);
}
