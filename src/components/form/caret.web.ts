import type { Selection } from './caret';

/** A browser's input is asked, because it does not report every move of the caret. */
export function readCaret(input: HTMLInputElement): Selection {
	return { start: input.selectionStart ?? 0, end: input.selectionEnd ?? 0 };
}

export function placeCaret(input: HTMLInputElement, at: number): void {
	input.setSelectionRange(at, at);
}
