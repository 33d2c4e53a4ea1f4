const US = {
	languageTag: 'en-US',
	currencyCode: 'USD',
	decimalSeparator: '.',
	digitGroupingSeparator: ',',
};
const NEW_YORK = { timeZone: 'America/New_York', uses24hourClock: true, firstWeekday: 1 };

/** The settings of the phone under test. */
const phone = { locale: US, calendar: NEW_YORK };

module.exports = {
	phone,
	setPhone: ({ locale = {}, calendar = {} } = {}) =>
		Object.assign(phone, {
			locale: { ...US, ...locale },
			calendar: { ...NEW_YORK, ...calendar },
		}),
	localization: { getLocales: () => [phone.locale], getCalendars: () => [phone.calendar] },
};
