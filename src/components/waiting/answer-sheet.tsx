import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { rescale, toMills } from '@/domain/money/amounts';
import { writeMoney } from '@/domain/money/format';
import { UNFILED } from '@/domain/records';
import type { Waiting } from '@/domain/waiting';
import { useDecimals } from '@/hooks/use-amount-field';
import { collect } from '@/hooks/use-field';
import { useBook } from '@/store/book';
import { answer, askLater, cancelWaiting } from '@/store/waiting';

import { DiffFooter } from '../entries/diff-footer';
import { FilingInputs } from '../entries/filing-inputs';
import { useActualField } from '../entries/use-purchase-fields';
import { AmountInput } from '../form/amount-input';
import { FormSheet, useSaving } from '../sheet/form-sheet';
import { Button } from '../ui/button';
import { Words } from '../ui/words';

/** Asks what became of a plan or a parked item. */
export default function AnswerSheet({ item }: { item: Waiting }): ReactNode {
	const notation = useBook((book) => book.notation);
	const saving = useSaving();
	const [decimals] = useDecimals(item);
	const actual = useActualField(decimals);
	const [filing, setFiling] = useState(UNFILED);
	const [bought, setBought] = useState(false);
	const isPlan = item.record.kind === 'plan';
	const asksAmount = isPlan || bought;

	const skip = (): void => saving.run(() => answer(item.id, 0, decimals, filing));
	const later = (): void => saving.run(() => askLater(item.id));
	const save = (): void =>
		saving.run(() => {
			const values = collect({ actual });
			return values && answer(item.id, values.actual, decimals, filing);
		});

	const footer = asksAmount ? (
		<DiffFooter
			plannedMinor={rescale(item.minor, item.decimals, decimals)}
			actual={actual}
			decimals={decimals}
			onDidntBuy={skip}
			onSave={save}
		/>
	) : (
		<>
			<Button title="Skipped" look="primary" onPress={skip} />
			<View className="flex-row flex-wrap gap-2">
				<Button title="Bought" className="grow" onPress={() => setBought(true)} />
				<Button title="Ask later" className="grow" onPress={later} />
			</View>
		</>
	);
	return (
		<FormSheet
			title={isPlan ? 'How did it go?' : 'Decided yet?'}
			saving={saving}
			onSave={asksAmount ? save : undefined}
			edited={actual.edited}
			operators={asksAmount}
			footer={footer}
		>
			<View className="pb-2">
				<Words variant="title">{item.label}</Words>
				<Words tone="quiet">
					{writeMoney(toMills(item.minor, item.decimals), notation)} planned
				</Words>
			</View>
			{asksAmount && (
				<AmountInput
					name="Actual"
					field={actual}
					autoFocus={bought}
					returnKeyType="done"
					onReturn={save}
				/>
			)}
			<FilingInputs value={filing} onChange={setFiling} />
			{isPlan && <Button title="Still deciding" onPress={later} />}
			<Button
				title={isPlan ? 'Cancel plan' : 'Stop asking'}
				look="link"
				onPress={() => saving.run(() => cancelWaiting(item.id))}
			/>
		</FormSheet>
	);
}
