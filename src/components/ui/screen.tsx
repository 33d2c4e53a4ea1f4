import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from './action-bar';
import { IconButton } from './button';
import { Heading } from './words';

export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Content that scrolls, by keyboard too, and ends clear of the home bar and of toasts. */
export function Scroller({ children }: { children: ReactNode }): ReactNode {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 24 }}
		>
			{children}
		</ScrollView>
	);
}

interface Props {
	title: string;
	children: ReactNode;
	/** Off where the content is a list that scrolls itself. */
	scrolls?: boolean;
	actions?: ReactNode;
}

/** The frame of every screen but Home. */
export function Screen({ title, children, scrolls = true, actions }: Props): ReactNode {
	const { top } = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-page" style={{ paddingTop: top }}>
			<View className="flex-row items-center gap-1 border-b border-rule py-2 pl-2 pr-5">
				<IconButton name="Back" icon="chevron-left" onPress={goBack} />
				<Heading level={1} variant="title" className="flex-1" maxFontSizeMultiplier={1.5}>
					{title}
				</Heading>
			</View>
			{scrolls ? <Scroller>{children}</Scroller> : children}
			{actions ? <ActionBar>{actions}</ActionBar> : null}
		</View>
	);
}
