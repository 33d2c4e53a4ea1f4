import { useEffect } from 'react';

import { sweepPhotos } from '@/store/goals';
import { checkPlus } from '@/store/plus';
import { runRules } from '@/store/recurring';
import { runReminders } from '@/store/reminders';
import { runSync } from '@/store/sync';

import { answerNotifications } from '../waiting/open-from-notification';

/** Runs all that works by itself while the app is open. It draws nothing. */
export default function Background(): null {
	useEffect(() => {
		// Fetched now, so that a browser can still delete all data once it is offline.
		import('@/services/belongings').catch(() => {});
		void checkPlus();
		void sweepPhotos();
		const stops = [answerNotifications(), runReminders(), runRules(), runSync()];
		return () => stops.forEach((stop) => stop());
	}, []);
	return null;
}
