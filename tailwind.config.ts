import type { Config } from 'tailwindcss';

import { faces, palette } from './src/theme/tokens';

// In points, as on a phone, where larger text does not widen the margins.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 11, 12, 14, 16, 20, 24, 40, 64];
const spacing = { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) };

export default {
	content: ['./app/**/*.tsx', './src/**/*.tsx'],
	presets: [require('nativewind/preset')],
	// With the default, `media`, NativeWind throws in the web dev server.
	darkMode: 'class',
	theme: { colors: { ...palette, transparent: 'transparent' }, fontFamily: faces, spacing },
	// Each weight is a family of its own; a synthesised weight on top would smear it.
	corePlugins: { fontWeight: false },
} satisfies Config;
