import BigNumber from 'bignumber.js';

import { AmountRefusal, notANumber } from './amount-refusal';
import type { Notation } from './notation';

/** Plain digits, groups of three, or Indian groups, with one separator throughout. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?([., '])(\d\d\4)+\d{3})$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The index of the decimal mark, or the text's length where there is none. */
function decimalIndex(text: string, notation: Notation, maxDecimals: number): number {
	const marks: string[] = text.match(/[.,٫]/g) ?? [];
	const last = marks.at(-1);
	if (!last || marks.indexOf(last) < marks.length - 1) return text.length;
	if (last === notation.groupMark && ONE_GROUP.test(text)) {
		if (maxDecimals < 3) return text.length;
		const [whole, fraction] = [
			text.replace(last, ''),
			text.replace(last, notation.decimalMark),
		];
		throw new AmountRefusal(
			'ambiguous',
			`“${text}” is ambiguous. Type ${whole} or ${fraction}.`
		);
	}
	return text.lastIndexOf(last);
}

/** Reads one number, working out which of its marks group digits and which starts the decimals. */
export function readNumeral(text: string, notation: Notation, maxDecimals: number): BigNumber {
	const mark = decimalIndex(text, notation, maxDecimals);
	const whole = text.slice(0, mark);
	const fraction = text.slice(mark + 1);
	if (!WHOLE_PART.test(whole) || /\D/.test(fraction) || whole + fraction === '') {
		throw notANumber(text);
	}
	if (fraction.length > maxDecimals) {
		const allowed = maxDecimals === 0 ? 'none' : `at most ${maxDecimals}`;
		throw new AmountRefusal(
			'too many decimals',
			`“${text}” has too many decimals: ${notation.currency} takes ${allowed}.`
		);
	}
	return new BigNumber(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}
