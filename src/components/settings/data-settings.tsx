import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { breathe } from '@/services/foreground';
import { attempt } from '@/store/notices';
import { eraseThisDevice } from '@/store/settings';

import { TaskButton } from '../form/task-button';
import { ask } from '../ui/ask';
import { Section } from '../ui/section';

async function deleteAll(): Promise<void> {
	const answer = await ask({
		title: 'Delete all data?',
		text: 'Every entry and setting on this device will be deleted. This cannot be undone.',
		answers: ['Delete'],
	});
	if (!answer) return;
	// First, while the routes are still mounted, so that the guide ends at Home.
	router.dismissTo('/');
	await breathe();
	attempt(eraseThisDevice(), 'Not everything could be deleted. Try again.');
}

export function DataSettings(): ReactNode {
	return (
		<Section title="Your data">
			<TaskButton title="Delete all data" icon="trash-2" job={deleteAll} />
		</Section>
	);
}
