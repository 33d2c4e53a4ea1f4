import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '@/theme/tokens';

const GUTTERS = 40;

/** The width that content has between the screen's side margins. */
export function useColumnWidth(): number {
	return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTERS;
}
