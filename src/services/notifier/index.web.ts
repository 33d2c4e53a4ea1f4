import type { Note, ShownNote } from '@/domain/reminders';

import { timerDelay } from '../foreground';
import type { NotePermission, Notifier } from './types';

const timers = new Map<string, { note: Note; timer: ReturnType<typeof setTimeout> }>();
const showing = new Map<string, ShownNote & { notification: Notification }>();
const listeners = new Set<(id: string) => void>();

function permission(): NotePermission {
	if (typeof Notification === 'undefined') return 'denied';
	return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function remove(id: string): void {
	showing.get(id)?.notification.close();
	showing.delete(id);
}

function cancel(id: string): void {
	clearTimeout(timers.get(id)?.timer);
	timers.delete(id);
}

function show({ id, title, body, dueAt }: Note, countdown: boolean): void {
	remove(id);
	const notification = new Notification(title, {
		body,
		tag: id,
		silent: countdown,
		requireInteraction: true,
	});
	notification.onclick = () => {
		window.focus();
		for (const listener of listeners) listener(id);
	};
	notification.onclose = () =>
		showing.get(id)?.notification === notification && showing.delete(id);
	showing.set(id, { id, dueAt, countdown, notification });
}

// Timers die with the page, so a countdown left behind would never end.
window.addEventListener('pagehide', () => [...showing.keys()].forEach(remove));

/** Timers and the Notification API: reminders come only while the page is open. */
export const notifier: Notifier = {
	permission: async () => permission(),
	async ask() {
		await Notification.requestPermission();
	},
	pending: async () => [...timers.values()].map(({ note }) => note),
	shown: async () => [...showing.values()],

	async schedule(note) {
		if (permission() !== 'granted') return 'denied';
		cancel(note.id);
		const fire = (): void => {
			timers.delete(note.id);
			show(note, false);
		};
		timers.set(note.id, { note, timer: setTimeout(fire, timerDelay(note.dueAt)) });
		return 'scheduled';
	},

	cancel: async (id) => cancel(id),
	setOngoing: async (id, note) => (note ? show(note, true) : remove(id)),

	onOpen(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	},
};
