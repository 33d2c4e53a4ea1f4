import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { Tap } from './button';
import { Section } from './section';
import { Words } from './words';

const TINTS = { kept: 'bg-kept-tint', waiting: 'bg-waiting-tint', quiet: 'bg-sand' } as const;

interface Props extends PressableProps {
	label: string;
	detail: string;
	tone: keyof typeof TINTS;
}

/** A one-tap shortcut: a label over an amount or a time. */
export function Chip({ label, detail, tone, className = '', ...props }: Props): ReactNode {
	return (
		<Tap
			className={`justify-center rounded-2xl px-4 py-2 ${TINTS[tone]} ${className}`}
			{...props}
		>
			<Words variant="medium" numberOfLines={1}>
				{label}
			</Words>
			<Words variant="small" tone={tone}>
				{detail}
			</Words>
		</Tap>
	);
}

export function ChipGrid({ title, children }: { title: string; children: ReactNode }): ReactNode {
	return (
		<Section title={title}>
			<View className="flex-row flex-wrap gap-2">{children}</View>
		</Section>
	);
}
