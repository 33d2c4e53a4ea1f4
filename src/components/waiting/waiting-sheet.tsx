import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { dueWords } from '@/domain/date-words';
import { type DueChoice, dueAtFor, PARKED_FOR } from '@/domain/waiting';
import { MINUTE } from '@/domain/zoned-time';
import { collect } from '@/hooks/use-field';
import { useBook } from '@/store/book';
import { useClock } from '@/store/clock';
import { parkPurchase, planSpend } from '@/store/waiting';

import { LabelInput } from '../entries/label-input';
import { usePurchaseFields } from '../entries/use-purchase-fields';
import { AmountInput } from '../form/amount-input';
import { Choices } from '../form/choices';
import { FieldFrame } from '../form/field-frame';
import { FormSheet, useSaving } from '../sheet/form-sheet';
import { Hint } from '../ui/words';

const DUE_CHOICES = [
	{ value: 'later', label: 'Later today' },
	{ value: 'tomorrow', label: 'Tomorrow morning' },
	{ value: 'threeDays', label: 'In three days' },
] as const;

/** The Plan sheet and the Not sure yet sheet, which differ in when they ask. */
export default function WaitingSheet({ kind }: { kind: 'plan' | 'parked' }): ReactNode {
	// To the minute, like the times shown, so that saving does not redraw the form.
	const now = useClock((clock) => clock.now - (clock.now % MINUTE));
	const moment = { now, timeZone: useClock((clock) => clock.timeZone) };
	const region = useBook((book) => book.region);
	const saving = useSaving();
	const { label, amount, decimals, adopt } = usePurchaseFields();
	const [due, setDue] = useState<DueChoice>('later');
	const planning = kind === 'plan';

	const save = (): void =>
		saving.run(() => {
			const values = collect({ label, minor: amount });
			return (
				values &&
				(planning
					? planSpend({ ...values, decimals }, due)
					: parkPurchase({ ...values, decimals }))
			);
		});
	const options = DUE_CHOICES.map((choice) => ({
		...choice,
		detail: dueWords(dueAtFor(choice.value, moment), moment, region),
	}));
	return (
		<FormSheet
			title={planning ? 'Plan a spend' : 'Not sure yet'}
			saving={saving}
			onSave={save}
			edited={label.edited || amount.edited}
		>
			<LabelInput
				field={label}
				autoFocus
				onReturn={amount.focus}
				onPick={(earlier) => {
					adopt(earlier);
					amount.focus();
				}}
			/>
			<AmountInput
				name={planning ? 'Planned' : 'Amount'}
				field={amount}
				returnKeyType="done"
				onReturn={planning ? () => Keyboard.dismiss() : save}
			/>
			{planning ? (
				<FieldFrame name="Ask me">
					<Choices name="Ask me" options={options} value={due} onChange={setDue} />
				</FieldFrame>
			) : (
				<Hint>
					Sleep on it. We’ll ask again in 24 hours:{' '}
					{dueWords(moment.now + PARKED_FOR, moment, region)}.
				</Hint>
			)}
		</FormSheet>
	);
}
