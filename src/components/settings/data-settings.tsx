import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTask } from '@/hooks/use-task';
import { eraseThisDevice } from '@/store/settings';

import { Problem } from '../form/field-frame';
import { ask } from '../ui/ask';
import { Button } from '../ui/button';
import { Section } from '../ui/section';

async function deleteAll(): Promise<void> {
	const answer = await ask({
		title: 'Delete all data?',
		text: 'Every entry and setting on this device will be deleted. This cannot be undone.',
		answers: ['Delete'],
	});
	if (!answer) return;
	router.dismissTo('/');
	await eraseThisDevice();
}

export function DataSettings(): ReactNode {
	const deleting = useTask();
	return (
		<Section title="Your data">
			<Button
				title="Delete all data"
				icon="trash-2"
				onPress={() => deleting.run(deleteAll)}
			/>
			<Problem message={deleting.problem} />
		</Section>
	);
}
