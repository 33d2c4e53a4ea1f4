import { describe, expect, test } from 'bun:test';

import * as fc from 'fast-check';

import { AmountRefusal } from '../money/amount-refusal';
import { MAX_UNITS, readMills, toMills } from '../money/amounts';
import { CURRENCIES, findCurrency } from '../money/currencies';
import { writeFigure, writeForField, writeMoney } from '../money/format';
import { notationFor } from '../money/notation';
import { checkAmount, readAmount } from '../money/parse';
import cases from './fixtures/amounts.json';

function read(typed, locale = 'en-US', currency = 'USD', separators = {}) {
	const notation = notationFor(locale, currency, separators);
	try {
		return readAmount(typed, notation, notation.decimals);
	} catch (error) {
		if (error instanceof AmountRefusal) return error.fault;
		throw error;
	}
}

describe('reading amounts', () => {
	test.each(cases.map((row) => [row.typed, row.locale, row.currency, row.minor ?? row.refused]))(
		'%p in %s, %s → %p',
		(typed, locale, currency, result) => expect(read(typed, locale, currency)).toBe(result)
	);

	test.each([
		['R$ 1.234,50', 'pt-BR', 'BRL', 123450],
		['R$5', 'en-US', 'BRL', 500],
		['12,50 zł', 'en-US', 'PLN', 1250],
		['kr. 1.250,00', 'da-DK', 'DKK', 125000],
		['99 kr', 'sv-SE', 'SEK', 9900],
		['Rs.50', 'en-IN', 'INR', 5000],
		['$.50', 'en-US', 'USD', 50],
		['US$ 5', 'en-US', 'USD', 500],
		['usd5', 'en-US', 'USD', 500],
		['12,-', 'de-DE', 'EUR', 1200],
		['Fr. 20.–', 'de-CH', 'CHF', 2000],
		['1’234.50', 'de-CH', 'CHF', 123450],
		['１，５００円', 'ja-JP', 'JPY', 1500],
		['१२३.५०', 'hi-IN', 'INR', 12350],
		['۱٬۲۳۴٫۵', 'fa-IR', 'IRR', 123450],
		['\u200e25\u200f\n', 'en-US', 'USD', 2500],
		['4\u202f709,50\u00a0€', 'fr-FR', 'EUR', 470950],
		['1,234,567', 'de-DE', 'EUR', 123456700],
		['0,500', 'en-US', 'KWD', 500],
		['007', 'en-US', 'USD', 700],
		['3 x 4.50', 'en-US', 'USD', 1350],
		['$5 + $2.50', 'en-US', 'USD', 750],
		['1.799*40', 'en-US', 'USD', 7196],
		['10/3*3', 'en-US', 'USD', 1000],
		['0.05/2', 'en-US', 'USD', 3],
		['20*(1+0.075)', 'en-US', 'USD', 2150],
		['1,200/12', 'en-US', 'USD', 10000],
		['5-8+10', 'en-US', 'USD', 700],
		['5-5', 'en-US', 'USD', 0],
		['(2-5)/(1-2)', 'en-US', 'USD', 300],
		['8/2/2', 'en-US', 'USD', 200],
	])('%p in %s, %s is %p', (typed, locale, currency, minor) => {
		expect(read(typed, locale, currency)).toBe(minor);
	});

	test.each([
		...[
			'5²',
			'½',
			'50¢',
			'1$2',
			'12 50',
			'1..2',
			'1.2.3',
			'1,23,4',
			'1,234.5.6',
			'1.234,567.8',
			'.',
			'0x10',
			'2(3)',
			'5++3',
			'5)',
			'()',
			'25 EUR',
			'20%',
			'NaN',
		].map((typed) => [typed, 'not a number']),
		['1234,567', 'too many decimals'],
		['0,123', 'too many decimals'],
		['1.005+1', 'too many decimals'],
		['1,234*2', 'ambiguous'],
		['(5+3', 'unfinished sum'],
		['5*-2', 'below zero'],
		['$-5', 'below zero'],
		['1-1.01', 'below zero'],
		['1/(2-2)', 'division by zero'],
		['999999999999.01', 'too large'],
		['999999999*9999', 'too large'],
		['1+'.repeat(32) + '1', 'too long'],
		[' $ ', 'empty'],
	])('%p is refused as %s', (typed, fault) => expect(read(typed)).toBe(fault));

	test('the separators chosen on the phone beat those of its language', () => {
		expect(read('2.000', 'en-US', 'EUR', { decimalMark: ',', groupMark: '.' })).toBe(200000);
	});

	test('messages name the cause and the way out', () => {
		const notation = notationFor('en-US', 'KWD');
		const message = (typed) => checkAmount(typed, notation, { decimals: 3 }).message;
		expect(message('1,250')).toBe('“1,250” is ambiguous. Type 1250 or 1.250.');
		expect(message('1.2555')).toBe('“1.2555” has too many decimals: KWD takes at most 3.');
		expect(message('0')).toBe('Enter an amount greater than 0.');
	});

	test('any text gives a whole amount in range, or a refusal', async () => {
		const text = fc.string({
			unit: fc.constantFrom(..."0123456789.,+-*/() '$x٫٣"),
			maxLength: 14,
		});
		await fc.assert(
			fc.property(text, (typed) => {
				const result = read(typed);
				return (
					typeof result === 'string' ||
					(Number.isInteger(result) && result >= 0 && result <= MAX_UNITS * 100)
				);
			}),
			{ seed: 1, numRuns: 3000 }
		);
	});
});

const LOCALES =
	'en-US en-GB en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CA fr-CH es-ES es-MX pt-BR pt-PT it-IT nl-NL sv-SE da-DK fi-FI pl-PL cs-CZ hu-HU uk-UA ru-RU tr-TR ja-JP zh-CN ko-KR hi-IN bn-BD ar-EG ar-KW fa-IR he-IL th-TH vi-VN id-ID my-MM'.split(
		' '
	);

describe('writing amounts', () => {
	test.each(LOCALES)('what is written in %s reads back the same', async (locale) => {
		const amount = fc.tuple(
			fc.constantFrom(...CURRENCIES),
			fc.integer({ min: 1, max: 12 }),
			fc.maxSafeNat()
		);
		await fc.assert(
			fc.property(amount, ([{ code, decimals }, digits, random]) => {
				const notation = notationFor(locale, code);
				const minor = random % ((10 ** digits - 1) * 10 ** decimals);
				const mills = toMills(minor, decimals);
				for (const text of [
					writeMoney(mills, notation),
					writeFigure(mills, notation),
					writeForField(minor, decimals, notation),
				]) {
					expect(readAmount(text, notation, decimals)).toBe(minor);
				}
			}),
			{ seed: 2, numRuns: 150 }
		);
	});

	test.each(['en-US', 'en-IN', 'de-DE', 'fr-FR', 'es-ES', 'pl-PL', 'pt-BR', 'ja-JP', 'bn-BD'])(
		'%s agrees with Intl',
		(locale) => {
			const intl = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
			for (const minor of [0, 5, 99999, 123456, 1234567, 123456789012]) {
				expect(writeMoney(toMills(minor, 2), notationFor(locale, 'EUR'))).toBe(
					intl.format(minor / 100)
				);
			}
		}
	);

	test('extra digits show only when they are not zero', () => {
		const yen = notationFor('en-US', 'JPY');
		expect([500000, 25500, 1255].map((mills) => writeFigure(toMills(mills, 3), yen))).toEqual([
			'500',
			'25.50',
			'1.255',
		]);
	});

	test('a total past 2^53 keeps every digit', () => {
		expect(writeFigure(readMills('900719925474099312340'), notationFor('en-US', 'USD'))).toBe(
			'900,719,925,474,099,312.34'
		);
	});
});

test('currencies have ISO decimals, and include no funds or metals', () => {
	expect(
		['JPY', 'HUF', 'IQD', 'XAU', 'CLF', 'XXX'].map((code) => findCurrency(code)?.decimals)
	).toEqual([0, 2, 3, undefined, undefined, undefined]);
	expect(new Set(CURRENCIES.map(({ decimals }) => decimals))).toEqual(new Set([0, 2, 3]));
});
