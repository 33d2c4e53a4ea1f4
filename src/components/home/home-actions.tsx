import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { openSheet } from '../sheet/sheet-state';
import { Drawer, EntrySheet } from '../shell/parts';
import { ActionBar } from '../ui/action-bar';
import { Button, IconButton } from '../ui/button';

export function HomeActions(): ReactNode {
	const [menuOpen, setMenuOpen] = useState(false);
	return (
		<ActionBar>
			<View className="flex-row gap-2">
				<Button
					title="Log"
					look="primary"
					icon="plus"
					className="flex-1"
					onPress={() => openSheet(<EntrySheet />)}
				/>
				<IconButton
					name="Menu"
					icon="menu"
					className="w-12 rounded-xl bg-sand"
					onPress={() => setMenuOpen(true)}
				/>
			</View>
			{menuOpen && <Drawer onClose={() => setMenuOpen(false)} />}
		</ActionBar>
	);
}
