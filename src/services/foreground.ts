import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the front. Returns the function that stops it. */
export function onForeground(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'active') listener();
	});
	return () => subscription.remove();
}

/** Lets taps and painting through in the middle of long work. */
export function breathe(): Promise<void> {
	return new Promise((resume) => setTimeout(resume, 0));
}

/** The wait until `at`, within what a timer can hold: a longer one would fire at once. */
export function timerDelay(at: number): number {
	return Math.min(at - Date.now(), 2 ** 31 - 1);
}
