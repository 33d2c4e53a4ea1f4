import type { ReactNode } from 'react';

import { useBook } from '@/store/book';
import { restorePlus, setPlus } from '@/store/plus';

import { TaskButton } from '../form/task-button';
import { BILLING_FAILED, GetPlus } from '../plus/plus-offer';
import { ask } from '../ui/ask';
import { Section } from '../ui/section';
import { Words } from '../ui/words';

const STATES = {
	free: 'Plus adds your full history with CSV export, categories, breakdowns, goals, recurring savings and sync.',
	plus: 'Plus is active. No payment was taken.',
	lapsed: 'Plus has ended. Your data is kept, and the Plus screens are read-only.',
};

async function endPlus(): Promise<void> {
	const answer = await ask({
		title: 'End Plus?',
		text: 'Nothing is deleted. The Plus screens become read-only, and recurring savings and sync pause.',
		answers: ['Yes, end it'],
	});
	if (answer) await setPlus(false);
}

export function PlusSettings(): ReactNode {
	const tier = useBook((book) => book.tier);
	return (
		<Section title="Plus">
			<Words>{STATES[tier]}</Words>
			{tier === 'plus' ? <TaskButton title="End Plus" job={endPlus} /> : <GetPlus />}
			<TaskButton
				title="Restore purchase"
				look="link"
				job={restorePlus}
				fallback={BILLING_FAILED}
			/>
		</Section>
	);
}
