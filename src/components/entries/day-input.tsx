import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Day, shiftDays } from '@/domain/calendar';
import type { Field } from '@/hooks/use-field';
import { useClock } from '@/store/clock';

import { Choices } from '../form/choices';
import { DateInput } from '../form/date-input';
import { FieldFrame } from '../form/field-frame';

export function DayInput({ field, latest }: { field: Field<Day>; latest: Day }): ReactNode {
	const today = useClock((clock) => clock.today);
	const options = [
		{ value: today, label: 'Today' },
		{ value: shiftDays(today, -1), label: 'Yesterday' },
	];
	return (
		<FieldFrame name="Day" error={field.error}>
			<View className="flex-row flex-wrap gap-2">
				<Choices name="Day" options={options} value={field.text} onChange={field.setText} />
				<DateInput name="Date" field={field} latest={latest} />
			</View>
		</FieldFrame>
	);
}
