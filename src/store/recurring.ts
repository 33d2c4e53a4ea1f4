import { milestoneWords } from '@/domain/entry-words';
import type { Entry, RecurringRule, RuleTerms } from '@/domain/records';
import { BACKFILL_LIMIT, catchUp, earnedBy, spansAfterEdit, termsOf } from '@/domain/recurring';
import { tierOf } from '@/domain/settings';
import { onForeground } from '@/services/foreground';
import { newId } from '@/services/ids';

import { commit, useBook } from './book';
import { present, useClock } from './clock';
import { attempt, type Notice, notify } from './notices';
import { requirePlus } from './plus';
import { commitUndoable, milestoneNews } from './undoable';

/** Keeps one write within the ledger's limit. Rules that do not fit follow in the next. */
const ENTRIES_A_WRITE = 2000;

function backfillNotice(added: number, leftOut: number, news: string | undefined): Notice {
	const limit =
		leftOut > 0 &&
		`A catch-up adds the latest ${BACKFILL_LIMIT}, so ${leftOut} older ${leftOut === 1 ? 'one was' : 'ones were'} left out.`;
	return {
		title: `${added} recurring ${added === 1 ? 'saving' : 'savings'} added`,
		detail: [limit, news].filter(Boolean).join('\n') || undefined,
	};
}

/** Creates the entries that rules have earned since they were last applied on this device. */
async function backfill(): Promise<void> {
	const { today } = present();
	let notice: Notice | undefined;
	let more = false;
	await commit(async (view) => {
		const { device, digest } = view.head;
		if (tierOf(device) !== 'plus') return {};
		const applied: Record<string, string> = {};
		const derive: Entry[] = [];
		let leftOut = 0;
		for (const rule of digest.standing.rule) {
			const due = earnedBy(rule, device.lastAppliedOn[rule.id], today);
			if (due.length === 0) continue;
			if ((more = derive.length >= ENTRIES_A_WRITE)) break;
			const history = await view.history();
			const result = catchUp(due, (id) => history.find('entry', id) !== undefined);
			derive.push(...result.entries);
			leftOut += result.leftOut;
			applied[rule.id] = due.at(-1)!.day;
		}
		if (Object.keys(applied).length === 0) return {};
		const news = milestoneNews(
			view.head,
			derive.map((entry) => [undefined, entry])
		);
		if (derive.length > 0)
			notice = backfillNotice(
				derive.length,
				leftOut,
				milestoneWords(news, useBook.getState().notation)
			);
		const mentioned = [...device.mentioned, ...news.map(({ id }) => id)];
		return {
			derive,
			device: { mentioned, lastAppliedOn: { ...device.lastAppliedOn, ...applied } },
		};
	});
	if (notice) notify(notice);
	if (more) await backfill();
}

/** There is no Undo, because the entries that a new rule earns are stored after it. */
export async function saveRule(
	terms: RuleTerms,
	active: boolean,
	rule?: RecurringRule
): Promise<void> {
	const { now, today } = present();
	await commit(({ head }) => {
		requirePlus(head, rule ? undefined : 'rule');
		const current = head.digest.standing.rule.find(({ id }) => id === rule?.id) ?? rule;
		const spans = spansAfterEdit(current, termsOf(terms), active, today);
		return {
			save: [
				{
					kind: 'rule',
					id: rule?.id ?? newId(),
					createdAt: rule?.createdAt ?? now,
					...terms,
					spans,
				},
			],
		};
	});
	notify({ title: 'Recurring saving saved', detail: terms.label });
}

/** Its entries stay. Its span ends today, so that no device keeps entries dated later. */
export function deleteRule(rule: RecurringRule): Promise<void> {
	const { now, today } = present();
	const spans = spansAfterEdit(rule, termsOf(rule), false, today);
	return commitUndoable(() => ({
		save: [{ ...rule, spans, deletedAt: now }],
		title: 'Deleted',
		detail: rule.label,
	}));
}

/** Back-fills on opening, on returning, at midnight, and when rules or Plus change. */
export function runRules(): () => void {
	const run = (): void => {
		if (useBook.getState().digest.standing.rule.length > 0)
			attempt(backfill(), 'Recurring savings could not be added. They will be next time.');
	};
	run();
	const stops = [
		onForeground(run),
		useClock.subscribe((now, before) => now.today !== before.today && run()),
		useBook.subscribe(
			(now, before) =>
				(now.digest.standing.rule !== before.digest.standing.rule ||
					now.tier !== before.tier) &&
				run()
		),
	];
	return () => stops.forEach((stop) => stop());
}
