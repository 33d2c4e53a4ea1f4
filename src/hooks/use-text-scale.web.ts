/** A browser's text size is its root font size, which React Native's `fontScale` ignores. */
const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
	return scale;
}
