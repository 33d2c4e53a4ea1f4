import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeActions } from '@/components/home/home-actions';
import { LatestEntries } from '@/components/home/latest-entries';
import { SignInPrompt } from '@/components/home/sign-in-prompt';
import { SkipAgain } from '@/components/home/skip-again';
import { TotalsStrip } from '@/components/home/totals-strip';
import { WaitingChips } from '@/components/home/waiting-chips';
import { Scroller } from '@/components/ui/screen';

export default function Home(): ReactNode {
	const { top } = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-page">
			<View className="bg-wash" style={{ height: top }} />
			<Scroller>
				<TotalsStrip />
				<WaitingChips />
				<SkipAgain />
				<SignInPrompt />
				<LatestEntries />
			</Scroller>
			<HomeActions />
		</View>
	);
}
