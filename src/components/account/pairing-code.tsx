import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '../ui/words';

/** What the user compares between the two devices. */
export function PairingCode({
	code,
	words,
}: {
	code: string;
	words: readonly string[];
}): ReactNode {
	return (
		<View className="items-center gap-2 rounded-2xl bg-waiting-tint p-4">
			<Words
				testID="approval-code"
				variant="title"
				tone="waiting"
				className="tracking-widest"
			>
				{code}
			</Words>
			<Words testID="check-words" variant="medium" className="max-w-full text-center">
				{words.join(' ')}
			</Words>
		</View>
	);
}
