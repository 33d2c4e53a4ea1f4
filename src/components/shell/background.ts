import { useEffect } from 'react';

import { runReminders } from '@/store/reminders';

import { answerNotifications } from '../waiting/open-from-notification';

/** Runs all that works by itself while the app is open. It draws nothing. */
export default function Background(): null {
	useEffect(() => {
		const stops = [answerNotifications(), runReminders()];
		return () => stops.forEach((stop) => stop());
	}, []);
	return null;
}
