import type { ComponentProps, ReactNode } from 'react';

import { useTask } from '@/hooks/use-task';

import { Button } from '../ui/button';
import { Problem } from './field-frame';

interface Props extends ComponentProps<typeof Button> {
	job: () => Promise<unknown> | undefined;
	/** What to say of a failure that has no message of its own. */
	fallback?: string;
}

/** A button that runs its job once, spins meanwhile, and shows a failure under itself. */
export function TaskButton({ job, fallback, ...props }: Props): ReactNode {
	const task = useTask({ fallback });
	return (
		<>
			<Button {...props} busy={task.busy} onPress={() => task.run(job)} />
			<Problem message={task.problem} />
		</>
	);
}
