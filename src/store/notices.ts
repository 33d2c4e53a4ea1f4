import { create } from 'zustand';

import { explain } from '@/domain/checked';

export interface Notice {
	title: string;
	detail?: string;
	undo?: () => Promise<void>;
}

/** The toast on show. It is state, so one raised before the toast's code has loaded is not lost. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function notify(notice: Notice | null): void {
	useNotice.setState({ notice });
}

export const FAILED = 'That did not work, and nothing was changed. Try again.';

/** Runs an action that has no form to show its failure in. */
export function attempt(action: Promise<unknown>, fallback = FAILED): void {
	action.catch((error: unknown) => notify({ title: explain(error, fallback) }));
}
