import { useEffect, useState } from 'react';

import { openBook, useBook } from '@/store/book';
import { runClock } from '@/store/clock';
import { loadHistory } from '@/store/history';

import { preloadDeferred } from './deferred';

/** Long enough for the first frame to be on screen. */
const SETTLE_MS = 50;

/** The one owner of start-up: data first, then Home, then all the rest. True once Home is up. */
export function useStartUp(): boolean {
	const open = useBook((book) => book.status === 'open');
	const [settled, setSettled] = useState(false);

	useEffect(() => {
		void openBook();
		return runClock();
	}, []);

	useEffect(() => {
		if (!open) return;
		let timer: ReturnType<typeof setTimeout> | undefined;
		const frame = requestAnimationFrame(() => {
			timer = setTimeout(() => setSettled(true), SETTLE_MS);
		});
		return () => {
			cancelAnimationFrame(frame);
			clearTimeout(timer);
		};
	}, [open]);

	useEffect(() => {
		if (!settled) return;
		void preloadDeferred();
		void loadHistory({ gently: true });
	}, [settled]);

	return settled;
}
