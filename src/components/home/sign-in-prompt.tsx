import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBook } from '@/store/book';
import { attempt } from '@/store/notices';
import { updateProgress } from '@/store/sync-progress';
import { progressOf } from '@/sync/progress';

import { IconDisc } from '../ui/icon';
import { Row } from '../ui/row';

function answer(): void {
	attempt(updateProgress(() => ({ session: 'closed' })));
	router.navigate('/sign-in');
}

/** Stays until it is tapped, so that nobody believes they are syncing when they are not. */
export function SignInPrompt(): ReactNode {
	const lost = useBook((book) => progressOf(book)?.session === 'lost');
	return (
		lost && (
			<Row
				testID="sign-in-prompt"
				lead={<IconDisc name="key" tone="waiting" />}
				title="Sign in again to sync"
				detail="Logging works as before."
				onPress={answer}
			/>
		)
	);
}
