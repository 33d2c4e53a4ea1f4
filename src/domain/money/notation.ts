import type { Decimals } from './amounts';
import { findCurrency } from './currencies';

/** How one locale writes one currency. */
export interface Notation {
	currency: string;
	decimals: Decimals;
	decimalMark: string;
	groupMark: string;
	/** Digits in each group above the last three: 3, or 2 the Indian way. */
	upperGroupSize: number;
	/** Whether four-digit numbers are grouped. Spanish and Polish ones are not. */
	groupsThousands: boolean;
	/** The code point of the locale's zero. */
	zero: number;
	/** The symbol with its spacing. One of the two is empty. */
	prefix: string;
	suffix: string;
}

/** Separators that the user chose in the phone's settings, apart from the language. */
export interface Separators {
	decimalMark?: string;
	groupMark?: string;
}

export const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/**
 * Learns a locale's pattern from formatted samples. Amounts never go through `Intl`, which rounds
 * them to doubles, and Hermes on iOS has no `formatToParts`.
 */
export function notationFor(locale: string, currency: string, chosen: Separators = {}): Notation {
	const format = new Intl.NumberFormat(locale, {
		style: 'currency',
		currency,
		minimumFractionDigits: 2,
		maximumFractionDigits: 2,
	});
	const sample = (value: number): string[] =>
		format
			.format(value)
			.replace(DIRECTION_MARKS, '')
			.split(/(\p{Nd}+)/u);
	// Text and digits alternate: '$', '100', ',', '000', ',', '000', '.', '00', ''.
	const parts = sample(100_000_000);
	const decimalMark = chosen.decimalMark ?? parts.at(-3)!;
	const groupMark = chosen.groupMark ?? parts.at(-5) ?? '';
	return {
		currency,
		decimals: findCurrency(currency)?.decimals ?? 2,
		decimalMark,
		groupMark: groupMark === decimalMark ? '' : groupMark,
		upperGroupSize: [...(parts.at(-6) ?? '')].length === 2 ? 2 : 3,
		groupsThousands: sample(1000).length > 5,
		zero: parts.at(-2)!.codePointAt(0)!,
		prefix: parts[0]!,
		suffix: parts.at(-1)!,
	};
}

export function symbolOf({ prefix, suffix }: Notation): string {
	return (prefix + suffix).trim();
}
