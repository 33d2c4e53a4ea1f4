import { useEffect } from 'react';

export function useDismissKey(onDismiss: () => void): void {
	useEffect(() => {
		// On release, like a dialog, so that one press does not both open and close the question.
		const listener = ({ key, target }: KeyboardEvent): void => {
			const inDialog = target instanceof Element && target.closest('[data-testid=question]');
			if (key === 'Escape' && !inDialog) onDismiss();
		};
		// Captured, because text inputs stop key events from bubbling.
		addEventListener('keyup', listener, true);
		return () => removeEventListener('keyup', listener, true);
	}, [onDismiss]);
}
