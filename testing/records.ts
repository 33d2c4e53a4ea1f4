let serial = 0;

function born() {
	serial += 1;
	const id = `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
	return { id, createdAt: serial, updatedAt: serial, deletedAt: null };
}

export function anEntry(fields = {}) {
	return {
		kind: 'entry',
		...born(),
		label: 'Coffee',
		plannedMinor: 450,
		actualMinor: 0,
		decimals: 2,
		day: '2027-01-06',
		source: 'log',
		categoryId: null,
		goalId: null,
		...fields,
	};
}

export function aPlan(fields = {}) {
	return {
		kind: 'plan',
		...born(),
		label: 'Dinner',
		plannedMinor: 6000,
		decimals: 2,
		dueAt: Date.parse('2027-01-07T14:00Z'),
		state: 'pending',
		...fields,
	};
}

export function aParkedItem(fields = {}) {
	return {
		kind: 'parked',
		...born(),
		label: 'Jacket',
		amountMinor: 8000,
		decimals: 2,
		nextAskAt: Date.parse('2027-01-07T19:00Z'),
		state: 'parked',
		...fields,
	};
}

export function aCategory(fields = {}) {
	return { kind: 'category', ...born(), name: 'Food', color: '#276B3F', ...fields };
}

export function aGoal(fields = {}) {
	return {
		kind: 'goal',
		...born(),
		name: 'Bike',
		targetMinor: 30000,
		decimals: 2,
		type: 'normal',
		startDate: '2027-01-06',
		photoId: null,
		...fields,
	};
}

export function aRule({ spans, ...fields } = {}) {
	const terms = {
		label: 'Gym',
		amountMinor: 1500,
		decimals: 2,
		interval: 'monthly',
		startDate: '2026-10-06',
		categoryId: null,
		goalId: null,
		...fields,
	};
	return {
		kind: 'rule',
		...born(),
		...terms,
		spans: spans ?? [{ ...terms, after: terms.startDate, through: null }],
	};
}

export function aPreference(id, value, updatedAt = 1) {
	return { kind: 'preference', id, value, updatedAt, deletedAt: null };
}

export const PLUS = { plusActive: true, plusSeen: true };
