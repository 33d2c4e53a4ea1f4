import currencyByCountry from 'country-to-currency';

import type { Region } from './region-types';

/** Browsers name no currency, so it comes from the language's region. */
export function readRegion(): Region {
	const locale = new Intl.Locale(navigator.language);
	const country = locale.maximize().region as keyof typeof currencyByCountry;
	return {
		locale: locale.toString(),
		currency: currencyByCountry[country] ?? null,
		// Firefox has no week data.
		weekStart: locale.getWeekInfo?.().firstDay === 7 ? 'sun' : 'mon',
	};
}

export function readTimeZone(): string {
	return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
