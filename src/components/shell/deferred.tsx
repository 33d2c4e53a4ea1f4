import { type ComponentType, createElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { breathe } from '@/services/foreground';

import { closeSheet, useSheet } from '../sheet/sheet-state';
import { Button } from '../ui/button';
import { goBack } from '../ui/screen';
import { Blank } from '../ui/section';

const loaders: (() => Promise<void>)[] = [];

/**
 * A component whose code loads after Home has painted. Unlike `lazy`, it never suspends: React
 * holds a suspended component back for 300 ms, longer than the code takes to arrive.
 */
export function deferred<P extends object>(
	fetchCode: () => Promise<{ default: ComponentType<P> }>,
	/** The user did not ask for an unseen part, so its failure does not take the screen. */
	{ unseen = false } = {}
): ComponentType<P> {
	const useCode = create<{ loaded?: ComponentType<P>; failed?: boolean }>(() => ({}));
	const load = (): Promise<void> =>
		fetchCode().then(
			(code) => useCode.setState({ loaded: code.default }),
			() => useCode.setState({ failed: true })
		);
	loaders.push(load);

	return function Deferred(props: P): ReactNode {
		const { loaded, failed } = useCode();
		useEffect(() => {
			if (!loaded) void load();
		}, [loaded]);
		if (loaded) return createElement(loaded, props);
		if (!failed || unseen) return null;
		return (
			<View className="flex-1 bg-page">
				<Blank
					icon="wifi-off"
					title="This part did not load"
					text="Check the connection. Your entries are safe on this device."
				>
					<Button title="Try again" onPress={() => void load()} />
					<Button
						title="Close"
						look="quiet"
						onPress={() => (useSheet.getState().sheet ? closeSheet() : goBack())}
					/>
				</Blank>
			</View>
		);
	};
}

/** Loads every deferred part in turn, so that each opens at once, and still opens offline. */
export async function preloadDeferred(): Promise<void> {
	for (const load of loaders) {
		await load();
		await breathe();
	}
}
