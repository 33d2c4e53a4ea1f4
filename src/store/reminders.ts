import { create } from 'zustand';

import { oneAtATime } from '@/domain/one-at-a-time';
import { type ReminderStep, reminderSteps } from '@/domain/reminders';
import { waitingList } from '@/domain/waiting';
import { onForeground, timerDelay } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import type { NotePermission } from '@/services/notifier/types';

import { type Book, commit, useBook } from './book';
import { present } from './clock';

/** For the hint in Settings. */
export const useReminderHealth = create<{ permission?: NotePermission; failed: boolean }>(() => ({
	failed: false,
}));

let afresh = true;

function take(step: ReminderStep): Promise<unknown> {
	switch (step.call) {
		case 'cancel':
			return notifier.cancel(step.id);
		case 'dismiss':
			return notifier.setOngoing(step.id, null);
		case 'countdown':
			return notifier.setOngoing(step.note.id, step.note);
		case 'schedule':
			return notifier.schedule(step.note);
	}
}

async function bringInLine(): Promise<void> {
	const [permission, pending, shown] = await Promise.all([
		notifier.permission(),
		notifier.pending(),
		notifier.shown(),
	]);
	const allowed = permission === 'granted' || permission === 'late';
	// Alarms set before exact ones were allowed stay inexact until they are set again.
	afresh ||= permission !== useReminderHealth.getState().permission;
	const { digest, device, notation, region, epoch } = useBook.getState();
	const waiting = allowed ? waitingList(digest.standing) : [];
	const { steps, countdownsPosted } = reminderSteps({
		...present(),
		...device,
		waiting,
		pending,
		shown,
		afresh,
		notation,
		style: region,
	});

	const failed: ReminderStep[] = [];
	for (const step of steps) await take(step).catch(() => failed.push(step));
	afresh = false;
	useReminderHealth.setState({ permission, failed: failed.length > 0 });

	const posted = countdownsPosted.filter(
		(id) => !failed.some((step) => step.call === 'countdown' && step.note.id === id)
	);
	if (posted.join() === device.countdownsPosted.join()) return;
	await commit(({ head }) =>
		head.epoch === epoch ? { device: { countdownsPosted: posted } } : {}
	);
}

/** A failure loses nothing: the plan is stored, and the next run tries again. */
const reconcile = oneAtATime(() =>
	bringInLine().catch(() => useReminderHealth.setState({ failed: true }))
);

/** Asks for the permission where it has not been settled, and then schedules. */
export async function allowReminders(): Promise<void> {
	try {
		if ((await notifier.permission()) === 'unasked') await notifier.ask();
	} finally {
		await reconcile();
	}
}

function affectsReminders(now: Book, before: Book): boolean {
	const [a, b] = [now.digest.standing, before.digest.standing];
	return (
		a.plan !== b.plan ||
		a.parked !== b.parked ||
		now.notation !== before.notation ||
		now.device.countdownEnabled !== before.device.countdownEnabled
	);
}

/** Keeps notifications in line with what is stored, and wakes when the next item falls due. */
export function runReminders(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const update = (): void => {
		const { now } = present();
		const next = waitingList(useBook.getState().digest.standing).find(
			({ dueAt }) => dueAt > now
		);
		clearTimeout(timer);
		if (next) timer = setTimeout(update, timerDelay(next.dueAt));
		void reconcile();
	};
	afresh = true;
	update();
	const stops = [
		onForeground(update),
		useBook.subscribe((now, before) => affectsReminders(now, before) && update()),
	];
	return () => {
		clearTimeout(timer);
		stops.forEach((stop) => stop());
	};
}
