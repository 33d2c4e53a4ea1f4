import BigNumber from 'bignumber.js';

export type Decimals = 0 | 2 | 3;

/**
 * Money as a whole number of thousandths of a unit. Records of any currency's decimals add up at
 * this one scale, and stay exact past 2^53.
 */
export type Mills = BigNumber;

export const NOTHING: Mills = new BigNumber(0);

/** The largest single amount, in units. In thousandths it is still a safe integer. */
export const MAX_UNITS = 999_999_999_999;

/** Minor units at more decimals: 2550 at 2 is 25500 at 3. */
export function rescale(minor: number, from: Decimals, to: Decimals): number {
	return minor * 10 ** (to - from);
}

export function toMills(minor: number, decimals: Decimals): Mills {
	return new BigNumber(rescale(minor, decimals, 3));
}

/** Reads back what `Mills.toFixed()` wrote. Empty text is zero. */
export function readMills(text: string | undefined): Mills {
	return text ? new BigNumber(text) : NOTHING;
}

export function sumMills(amounts: readonly Mills[]): Mills {
	return amounts.reduce((sum, amount) => sum.plus(amount), NOTHING);
}

/** The decimals at which a record is edited, repeated or answered, so that no digit is lost. */
export function widerDecimals(a: Decimals, b: Decimals): Decimals {
	return a > b ? a : b;
}
