import type { ReactNode } from 'react';

import type { Task } from '@/hooks/use-task';

import { Button } from '../ui/button';

/** It asks nothing, because the toast that follows offers Undo. */
export function DeleteButton({
	saving,
	job,
}: {
	saving: Task;
	job: () => Promise<void>;
}): ReactNode {
	return <Button title="Delete" look="link" icon="trash-2" onPress={() => saving.run(job)} />;
}
