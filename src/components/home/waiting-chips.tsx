import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { chipsOf, countdownWords } from '@/domain/waiting';
import { useWaiting } from '@/hooks/use-waiting';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';

import { openSheet } from '../sheet/sheet-state';
import { AnswerSheet } from '../shell/parts';
import { Button } from '../ui/button';
import { Chip, ChipGrid } from '../ui/chip';

const SHOWN = 4;

export function WaitingChips(): ReactNode {
	const countdownEnabled = useBook((book) => book.device.countdownEnabled);
	const waiting = useWaiting();
	const now = useClock((clock) => (waiting.length > 0 ? clock.now : 0));
	const chips = chipsOf(waiting, countdownEnabled, now);
	if (chips.length === 0) return null;
	return (
		<ChipGrid title="Waiting">
			{chips.slice(0, SHOWN).map((item) => (
				<Chip
					key={item.id}
					testID="waiting-chip"
					tone="waiting"
					label={item.label}
					detail={countdownWords(item.dueAt, now)}
					inGrid
					onPress={() => openSheet(<AnswerSheet item={item} />)}
				/>
			))}
			{chips.length > SHOWN && (
				<Button
					title={`${chips.length - SHOWN} more waiting`}
					look="quiet"
					className="w-full"
					onPress={() => router.navigate('/waiting')}
				/>
			)}
		</ChipGrid>
	);
}
