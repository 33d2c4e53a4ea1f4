import { expect, test } from 'bun:test';

import { aRule } from '../../../testing/records';
import { catchUp, correctionsFor, earnedBy, isActive, spansAfterEdit, termsOf } from '../recurring';

const days = (entries) => entries.map(({ day }) => day);

function edit(rule, today, active, changes = {}) {
	const terms = { ...termsOf(rule), ...changes };
	return { ...rule, ...terms, spans: spansAfterEdit(rule, terms, active, today) };
}

test('the 31st clamps in short months without drifting', () => {
	expect(days(earnedBy(aRule({ startDate: '2027-01-31' }), undefined, '2027-04-30'))).toEqual([
		'2027-02-28',
		'2027-03-31',
		'2027-04-30',
	]);
});

test('a weekly rule goes on from where it was last applied', () => {
	const rule = aRule({ interval: 'weekly', startDate: '2020-01-01' });
	expect(days(earnedBy(rule, '2026-12-23', '2027-01-06'))).toEqual(['2026-12-30', '2027-01-06']);
});

test('a rule that starts later, or was made inactive, has earned nothing', () => {
	const paused = {
		...aRule(),
		spans: spansAfterEdit(undefined, termsOf(aRule()), false, '2027-01-06'),
	};
	expect([
		earnedBy(aRule({ startDate: '2027-02-01' }), undefined, '2027-02-28'),
		earnedBy(paused, undefined, '2027-06-01'),
	]).toEqual([[], []]);
});

test('inactive from 2 February to 10 May, a rule on the 1st next earns on 1 June', () => {
	const paused = edit(aRule({ startDate: '2027-01-01' }), '2027-02-02', false);
	expect(isActive(paused)).toBe(false);
	expect(days(earnedBy(edit(paused, '2027-05-10', true), undefined, '2027-06-30'))).toEqual([
		'2027-02-01',
		'2027-06-01',
	]);
});

test('an edit applies forward only', () => {
	const rule = edit(aRule({ startDate: '2027-01-01' }), '2027-02-15', true, {
		amountMinor: 2000,
		startDate: '2026-01-01',
	});
	expect(
		earnedBy(rule, undefined, '2027-03-01').map(({ day, plannedMinor }) => [day, plannedMinor])
	).toEqual([
		['2027-02-01', 1500],
		['2027-03-01', 2000],
	]);
});

test('a catch-up makes the latest 24, and no device fills in the older ones later', () => {
	const due = earnedBy(aRule({ startDate: '2024-07-06' }), undefined, '2027-01-06');
	const first = catchUp(due, () => false);
	expect([first.entries.length, first.entries[0].day, first.leftOut]).toEqual([
		24,
		'2025-02-06',
		6,
	]);
	expect(catchUp(due, (id) => first.entries.some((entry) => entry.id === id))).toEqual({
		entries: [],
		leftOut: 0,
	});
});

test('entries made without knowing of an edit or a pause are corrected, unless the user touched them', () => {
	const stale = aRule({ startDate: '2027-01-01' });
	const [february, march, april, may] = earnedBy(stale, undefined, '2027-05-01');
	const current = edit(
		edit(stale, '2027-02-15', true, { amountMinor: 2000 }),
		'2027-03-15',
		false
	);
	const corrections = correctionsFor(
		[february, march, april, { ...may, updatedAt: Date.now() }],
		() => current
	);
	expect(corrections).toMatchObject([
		{ id: march.id, plannedMinor: 2000, updatedAt: 1, deletedAt: null },
		{ id: april.id, updatedAt: 1, deletedAt: 1 },
	]);
	expect(correctionsFor(corrections, () => current)).toEqual([]);
});
