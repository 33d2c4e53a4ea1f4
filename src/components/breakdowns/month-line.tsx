import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { percentOf } from '@/domain/goals';
import { type Mills, NOTHING } from '@/domain/money/amounts';
import { useColumnWidth } from '@/hooks/use-column-width';
import { palette } from '@/theme/tokens';

const HEIGHT = 140;
const MARGIN = 6;

/** A line from zero to the best month. The list under it gives the figures. */
export function MonthLine({ totals }: { totals: readonly Mills[] }): ReactNode {
	const width = useColumnWidth();
	const best = totals.reduce((most, total) => (total.gt(most) ? total : most), NOTHING);
	const floor = HEIGHT - MARGIN;
	const points = totals.map((total, index) => ({
		x: MARGIN + ((width - 2 * MARGIN) * index) / (totals.length - 1),
		y: floor - ((floor - MARGIN) * percentOf(total, best)) / 100,
	}));
	return (
		<View accessible role="img" aria-label="Line chart of the monthly totals listed below">
			<Svg width={width} height={HEIGHT}>
				<Line x1={0} x2={width} y1={floor} y2={floor} stroke={palette.rule} />
				<Polyline
					points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
					fill="none"
					stroke={palette.kept}
					strokeWidth={2.5}
					strokeLinejoin="round"
				/>
				{points.map(({ x, y }) => (
					<Circle key={x} cx={x} cy={y} r={3.5} fill={palette.kept} />
				))}
			</Svg>
		</View>
	);
}
