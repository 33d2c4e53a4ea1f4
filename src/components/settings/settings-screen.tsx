import type { ReactNode } from 'react';

import { Screen } from '../ui/screen';
import { DataSettings } from './data-settings';
import { MoneySettings } from './money-settings';

export default function SettingsScreen(): ReactNode {
	return (
		<Screen title="Settings">
			<MoneySettings />
			<DataSettings />
		</Screen>
	);
}
