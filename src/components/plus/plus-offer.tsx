import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buyPlus } from '@/store/plus';

import { TaskButton } from '../form/task-button';
import { Hint } from '../ui/words';

export const BILLING_FAILED = 'That did not go through, and Plus is unchanged. Try again.';

export function GetPlus(): ReactNode {
	return (
		<View className="gap-2 self-stretch">
			<TaskButton title="Get Plus" job={buyPlus} fallback={BILLING_FAILED} />
			<Hint className="text-center">This version takes no payment.</Hint>
		</View>
	);
}
