import type { ReactNode } from 'react';
import { View } from 'react-native';

import { diffOf } from '@/domain/entries';
import type { Decimals } from '@/domain/money/amounts';
import { useAmountField, type AmountField } from '@/hooks/use-amount-field';
import type { Field } from '@/hooks/use-field';

import { Button } from '../ui/button';
import { Figure } from '../ui/figure';
import { Words } from '../ui/words';

/** The Actual field. Empty is asked about, and never taken for zero. */
export function useActualField(
	decimals: Decimals,
	entry?: { actualMinor: number; decimals: Decimals }
): AmountField {
	return useAmountField({
		decimals,
		allowZero: true,
		whenEmpty: 'Enter what you spent, even if it was 0.',
		initial: entry && { minor: entry.actualMinor, decimals: entry.decimals },
	});
}

interface Props {
	plannedMinor: number | undefined;
	actual: Field<number>;
	decimals: Decimals;
	onDidntBuy?: () => void;
}

/** The Diff as it is typed, beside "Didn't buy". With Actual empty, it shows what that would keep. */
export function DiffFooter({ plannedMinor, actual, decimals, onDidntBuy }: Props): ReactNode {
	const untyped = actual.text.trim() === '' && onDidntBuy !== undefined;
	const actualMinor = actual.checked.ok ? actual.checked.value : untyped ? 0 : undefined;
	const known = plannedMinor !== undefined && actualMinor !== undefined;
	return (
		<View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
			<View accessible className="min-w-24">
				<Words variant="caps" tone="quiet" maxFontSizeMultiplier={1.3}>
					The Diff
				</Words>
				{known ? (
					<Figure
						testID="live-diff"
						amount={diffOf({ plannedMinor, actualMinor, decimals })}
						size={22}
					/>
				) : (
					<Words testID="live-diff" variant="heading" tone="quiet">
						…
					</Words>
				)}
			</View>
			{onDidntBuy && (
				<Button title="Didn't buy" look="primary" className="grow" onPress={onDidntBuy} />
			)}
		</View>
	);
}
