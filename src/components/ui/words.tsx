import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

// Every size has a line height: without one, Android clips Lexend's descenders.
const VARIANTS = {
	title: 'font-bold text-2xl',
	heading: 'font-semibold text-lg',
	strong: 'font-semibold text-base',
	medium: 'font-medium text-base',
	body: 'font-regular text-base',
	small: 'font-regular text-sm',
	caps: 'font-medium text-xs uppercase tracking-wider',
} as const;

const TONES = {
	body: 'text-body',
	quiet: 'text-quiet',
	action: 'text-action',
	kept: 'text-kept',
	waiting: 'text-waiting',
	page: 'text-page',
} as const;

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
	variant?: keyof typeof VARIANTS;
	tone?: TextTone;
}

/** All text in the app. */
export function Words({
	variant = 'body',
	tone = 'body',
	className = '',
	...props
}: Props): ReactNode {
	return <Text className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactNode {
	return <Words role="heading" aria-level={level} {...props} />;
}

/** A quiet line of explanation. */
export function Hint(props: TextProps): ReactNode {
	return <Words variant="small" tone="quiet" {...props} />;
}
