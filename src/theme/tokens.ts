/** Every colour in the app. Each text colour reaches 4.5:1 on `page`, `wash` and its own tint. */
export const palette = {
	page: '#FFFEFA',
	wash: '#F8F4ED',
	sand: '#EDE5D7',
	rule: '#D4C8B3',
	/** The outline of a control, at 3:1. */
	edge: '#96866F',
	body: '#1A1410',
	quiet: '#6B5D4A',
	/** Actions and messages. Never a figure. */
	action: '#A8481C',
	'action-tint': '#FBECE2',
	/** Money kept. */
	kept: '#276B3F',
	'kept-tint': '#E7F2E8',
	/** Whatever waits for an answer. */
	waiting: '#285A83',
	'waiting-tint': '#E6EFF7',
	scrim: '#1A141073',
} as const;

export type Tone = keyof typeof palette;

export const faces = {
	regular: 'Lexend_400Regular',
	medium: 'Lexend_500Medium',
	semibold: 'Lexend_600SemiBold',
	bold: 'Lexend_700Bold',
} as const;

/** Wide screens centre one column of this width. */
export const COLUMN_WIDTH = 560;
