import usualSymbol from 'currency-symbol-map';

import { notANumber } from './amount-refusal';
import { DIRECTION_MARKS, type Notation, symbolOf } from './notation';

/** What people write for a currency, beyond its one entry in the symbol table. */
const ALSO_WRITTEN: Record<string, string[]> = {
	CHF: ['Fr'],
	CNY: ['元', 'RMB'],
	INR: ['Rs'],
	JPY: ['円'],
	KRW: ['원'],
	RUB: ['руб', 'р'],
	TRY: ['TL'],
	UAH: ['грн'],
	VND: ['đ'],
};

const SAME_AS: Record<string, string> = {
	'−': '-',
	'–': '-',
	'—': '-',
	'×': '*',
	'÷': '/',
	'’': "'",
	'‘': "'",
	ʼ: "'",
	'٬': "'",
	'،': ',',
	'、': ',',
	'。': '.',
};

const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits in runs of ten that start at zero. */
function asciiDigit(digit: string): string {
	const code = digit.codePointAt(0)!;
	let start = code;
	while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
	return String((code - start) % 10);
}

/** Not NFKC, which would turn "5²" into 52. */
function toAscii(text: string): string {
	return text
		.replace(DIRECTION_MARKS, '')
		.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
		.replace(/\p{Nd}/gu, asciiDigit)
		.replace(/\s/g, ' ')
		.replace(/./g, (sign) => SAME_AS[sign] ?? sign);
}

/** Matches any way of naming the chosen currency, and any sign but the cent: 50¢ is not 50. */
function currencyPattern(notation: Notation): string {
	const code = notation.currency;
	const names = [code, symbolOf(notation), usualSymbol(code), ...(ALSO_WRITTEN[code] ?? [])]
		.flatMap((name) => (name ? toAscii(name) : []))
		.sort((a, b) => b.length - a.length)
		.map((name) => {
			const literal = name.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&');
			// The dot of an abbreviation, as in "Rs.50", is not a decimal mark.
			return name !== code && /\p{L}{2}$/u.test(name) ? `${literal}\\.?` : literal;
		});
	const sign = '(?![¢￠])\\p{Sc}';
	return [`(?:${code.slice(0, 2)}|${code[0]})${sign}`, ...names, sign].join('|');
}

/** Splits an amount into numbers and the signs `+ - * / ( )`, leaving out the currency. */
export function tokenise(typed: string, notation: Notation): string[] {
	const text = toAscii(typed)
		.trim()
		// "12,-" is how a round price is written in much of Europe.
		.replace(/^([^+*/(-]*\d)[.,]--?(?=\D*$)/, '$1')
		.replace(/(?<!^0)(?<=[\d)] *)x(?= *[\d(.,])/gi, '*');
	const number = "[\\d.,٫](?:[\\d.,٫]|[ '](?=\\d))*";
	const pattern = new RegExp(
		`(?:${currencyPattern(notation)})|(${number}|[-+*/()])|(\\S)`,
		'giu'
	);
	const tokens: string[] = [];
	for (const [, token, stray] of text.matchAll(pattern)) {
		if (stray) throw notANumber(typed);
		if (token) tokens.push(token);
	}
	return tokens;
}
