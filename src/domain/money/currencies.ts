import { data as iso4217 } from 'currency-codes';

import type { Decimals } from './amounts';

export interface Currency {
	code: string;
	name: string;
	decimals: Decimals;
}

const FUNDS_AND_METALS =
	/^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX))$/;

/** ISO 4217's currencies, by code. Devices disagree about decimals, so they are never asked. */
export const CURRENCIES: readonly Currency[] = [
	...iso4217
		.filter(({ code }) => !FUNDS_AND_METALS.test(code))
		.map(({ code, currency, digits }) => ({
			code,
			name: currency,
			decimals: digits as Decimals,
		})),
	// Issued after the package's copy of the table.
	{ code: 'XCG', name: 'Caribbean Guilder', decimals: 2 } as const,
].sort((a, b) => (a.code < b.code ? -1 : 1));

export function findCurrency(code: string | null | undefined): Currency | undefined {
	return CURRENCIES.find((currency) => currency.code === code);
}
