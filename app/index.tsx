import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeActions } from '@/components/home/home-actions';
import { HomeLists } from '@/components/home/home-lists';
import { TotalsStrip } from '@/components/home/totals-strip';
import { Scroller } from '@/components/ui/screen';

export default function Home(): ReactNode {
	const { top } = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-page">
			<View className="bg-wash" style={{ height: top }} />
			<Scroller>
				<TotalsStrip />
				<HomeLists />
			</Scroller>
			<HomeActions />
		</View>
	);
}
