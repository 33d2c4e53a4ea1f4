import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from './region-types';

export function readRegion(): Region {
	const [locale] = getLocales();
	const [calendar] = getCalendars();
	return {
		locale: locale.languageTag,
		hour12: calendar.uses24hourClock === null ? undefined : !calendar.uses24hourClock,
		decimalMark: locale.decimalSeparator ?? undefined,
		groupMark: locale.digitGroupingSeparator ?? undefined,
		currency: locale.currencyCode,
		weekStart: Number(calendar.firstWeekday) === 1 ? 'sun' : 'mon',
	};
}

/** Asks the phone each time, because `Date` keeps the zone that the app started in. */
export function readTimeZone(): string {
	return getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
