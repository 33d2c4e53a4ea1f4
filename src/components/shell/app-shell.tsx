import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openBook, useBook } from '@/store/book';
import { COLUMN_WIDTH } from '@/theme/tokens';

import { useSheet } from '../sheet/sheet-state';
import { Button } from '../ui/button';
import { Blank } from '../ui/section';
import { WelcomeGuide } from '../welcome/welcome-guide';
import { Overlays } from './overlays';
import { Background } from './parts';
import { Launch, Routes, Underlay } from './platform';
import { useStartUp } from './use-start-up';

function Content(): ReactNode {
	const failed = useBook((book) => book.status === 'failed');
	const problem = useBook((book) => book.problem);
	const welcomeSeen = useBook((book) => book.device.welcomeSeen);
	if (!failed) return welcomeSeen ? <Routes /> : <WelcomeGuide />;
	return (
		<Blank icon="hard-drive" title="Your data did not open" text={problem ?? ''}>
			<Button title="Try again" onPress={() => void openBook()} />
		</Blank>
	);
}

function Covered({ children }: { children: ReactNode }): ReactNode {
	return <Underlay covered={useSheet(({ sheet }) => sheet !== null)}>{children}</Underlay>;
}

export function AppShell(): ReactNode {
	const ready = useBook((book) => book.status !== 'opening');
	const settled = useStartUp();
	return (
		<Launch ready={ready}>
			<View className="flex-1 items-center bg-wash">
				<View
					className="w-full flex-1 overflow-hidden bg-page web:overflow-clip"
					style={{ maxWidth: COLUMN_WIDTH }}
				>
					<Covered>
						<Content />
					</Covered>
					<Overlays settled={settled} />
					{settled && <Background />}
				</View>
			</View>
		</Launch>
	);
}
