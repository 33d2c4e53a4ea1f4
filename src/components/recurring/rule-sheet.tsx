import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { checkDay } from '@/domain/calendar';
import { filingOf } from '@/domain/filing';
import type { RecurringRule } from '@/domain/records';
import { isActive } from '@/domain/recurring';
import { collect, useField } from '@/hooks/use-field';
import { useClock } from '@/store/clock';
import { deleteRule, saveRule } from '@/store/recurring';

import { FilingInputs } from '../entries/filing-inputs';
import { usePurchaseFields } from '../entries/use-purchase-fields';
import { AmountInput } from '../form/amount-input';
import { DateInput } from '../form/date-input';
import { FieldFrame } from '../form/field-frame';
import { Select } from '../form/select';
import { TextField } from '../form/text-field';
import { Toggle } from '../form/toggle';
import { DeleteButton } from '../sheet/delete-button';
import { FormSheet, useSaving } from '../sheet/form-sheet';
import { Hint } from '../ui/words';

export const INTERVAL_NAMES = { monthly: 'Monthly', weekly: 'Weekly' };
const INTERVALS = (['monthly', 'weekly'] as const).map((value) => ({
	value,
	label: INTERVAL_NAMES[value],
}));

export function RuleSheet({ rule }: { rule?: RecurringRule }): ReactNode {
	const today = useClock((clock) => clock.today);
	const saving = useSaving();
	const { label, amount, decimals } = usePurchaseFields(
		rule && { ...rule, minor: rule.amountMinor }
	);
	const startDate = useField(rule?.startDate ?? today, (text) => checkDay(text));
	const [interval, chooseInterval] = useState(rule?.interval ?? 'monthly');
	const [active, setActive] = useState(rule ? isActive(rule) : true);
	const [filing, setFiling] = useState(filingOf(rule));

	const save = (): void =>
		saving.run(() => {
			const values = collect({ label, amountMinor: amount, startDate });
			return values && saveRule({ ...values, ...filing, decimals, interval }, active, rule);
		});
	return (
		<FormSheet
			title={rule ? 'Edit recurring' : 'New recurring'}
			saving={saving}
			onSave={save}
			edited={label.edited || amount.edited || startDate.edited}
		>
			<TextField
				name="Label"
				placeholder="Cancelled subscription"
				field={label}
				autoFocus={!rule}
				onReturn={amount.focus}
			/>
			<AmountInput
				name="Amount"
				field={amount}
				returnKeyType="done"
				onReturn={() => Keyboard.dismiss()}
			/>
			<Select
				name="Interval"
				options={INTERVALS}
				value={interval}
				onChange={chooseInterval}
			/>
			<FieldFrame name="Start date" error={startDate.error}>
				<DateInput name="Start date" field={startDate} />
				<Hint>
					{rule
						? 'Changes count from tomorrow. Earlier entries stay as they are.'
						: 'The first entry falls one interval after this day.'}
				</Hint>
			</FieldFrame>
			<Toggle name="Active" value={active} onChange={setActive} />
			<FilingInputs value={filing} onChange={setFiling} />
			{rule && <DeleteButton saving={saving} job={() => deleteRule(rule)} />}
		</FormSheet>
	);
}
