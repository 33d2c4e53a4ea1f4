import type { Change } from '@/db/change';
import type { Head } from '@/db/head';
import type { View } from '@/db/ledger';
import { milestoneWords } from '@/domain/entry-words';
import { type Milestone, milestonesCrossed } from '@/domain/milestones';
import type { AnyRecord, Draft, Entry } from '@/domain/records';
import { type Replacement, updateTotals } from '@/domain/totals';
import { feelSaved } from '@/services/feedback';

import { commit, useBook } from './book';
import { notify } from './notices';

/** What the user did, and the words that confirm it. */
export interface Deed extends Pick<Change, 'create' | 'save'> {
	title: string;
	detail?: string;
}

type Step = readonly [before: AnyRecord | undefined, after: Draft];

async function stepsOf({ create = [], save = [] }: Deed, view: View): Promise<Step[]> {
	const history = save.length > 0 ? await view.history() : undefined;
	return [
		...create.map((draft): Step => [undefined, draft]),
		...save.map((draft): Step => [history?.find(draft.kind, draft.id), draft]),
	];
}

/** The milestones that these replacements reach and that this device has yet to mention. */
export function milestoneNews(
	{ digest, device }: Head,
	replacements: readonly Replacement[]
): Milestone[] {
	const after = updateTotals(digest.totals, replacements);
	return milestonesCrossed(digest.standing.goal, digest.totals, after).filter(
		({ id }) => !device.mentioned.includes(id)
	);
}

function entriesReplaced(steps: readonly Step[]): Replacement[] {
	return steps.flatMap(([before, after]): Replacement[] =>
		after.kind === 'entry'
			? [[before as Entry | undefined, { deletedAt: null, ...after } as Entry]]
			: []
	);
}

/** Puts back what was there, and lets a milestone reached by mistake be mentioned when it is earned. */
async function undo(steps: readonly Step[], news: readonly Milestone[]): Promise<void> {
	await commit(({ head }) => ({
		save: steps.map(([before, after]) => before ?? { ...after, deletedAt: Date.now() }),
		device: {
			mentioned: head.device.mentioned.filter((id) => !news.some((step) => step.id === id)),
		},
	}));
	notify({ title: 'Undone' });
}

/** Stores a deed in one write, then confirms it with a haptic and a toast that offers Undo. */
export async function commitUndoable(decide: (view: View) => Deed | Promise<Deed>): Promise<void> {
	let confirm = (): void => {};
	await commit(async (view) => {
		const deed = await decide(view);
		const steps = await stepsOf(deed, view);
		const news = milestoneNews(view.head, entriesReplaced(steps));
		const detail = milestoneWords(news, useBook.getState().notation) ?? deed.detail;
		confirm = () => {
			if (steps.length === 0) return notify({ title: deed.title });
			feelSaved();
			notify({ title: deed.title, detail, undo: () => undo(steps, news) });
		};
		const mentioned = [...view.head.device.mentioned, ...news.map(({ id }) => id)];
		return {
			create: deed.create,
			save: deed.save,
			device: news.length > 0 ? { mentioned } : undefined,
		};
	});
	confirm();
}

/** Deletes a record, with Undo. */
export function deleteRecord(
	{ kind, id }: Pick<AnyRecord, 'kind' | 'id'>,
	name: string
): Promise<void> {
	return commitUndoable(async (view) => {
		const record = (await view.history()).find(kind, id);
		return {
			save: record ? [{ ...record, deletedAt: Date.now() }] : [],
			title: 'Deleted',
			detail: name,
		};
	});
}
