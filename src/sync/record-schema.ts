import { z } from 'zod';

import { isDay } from '@/domain/calendar';
import { PHOTO_BYTES } from '@/domain/goals';
import { checkLabel } from '@/domain/label';
import { MAX_UNITS } from '@/domain/money/amounts';
import { findCurrency } from '@/domain/money/currencies';
import type { AnyRecord } from '@/domain/records';

/** The last instant that `Date` can hold. */
const time = z.int().min(0).max(8.64e15);
const day = z.string().refine(isDay);
const label = z.string().refine((text) => checkLabel(text).ok);
const minor = z.int().nonnegative();
const decimals = z.literal([0, 2, 3]);

const stamped = { updatedAt: z.int().nonnegative(), deletedAt: time.nullable() };
const common = { ...stamped, id: z.uuid(), createdAt: time };
const filing = { categoryId: z.uuid().nullable(), goalId: z.uuid().nullable() };
const terms = {
	...filing,
	label,
	amountMinor: minor,
	decimals,
	interval: z.enum(['weekly', 'monthly']),
	startDate: day,
};
const preference = { ...stamped, kind: z.literal('preference') };

// Strict, so that a record with fields from a newer version is set aside whole and not stripped.
const record = z
	.discriminatedUnion('kind', [
		z.strictObject({
			...common,
			...filing,
			kind: z.literal('entry'),
			id: z.string().regex(/^[\da-f-]{36}(\/\d{4}-\d\d-\d\d)?$/),
			label,
			plannedMinor: minor,
			actualMinor: minor,
			decimals,
			day,
			source: z.enum(['log', 'plan', 'parked', 'recurring']),
		}),
		z.strictObject({
			...common,
			kind: z.literal('plan'),
			label,
			plannedMinor: minor,
			decimals,
			dueAt: time,
			state: z.enum(['pending', 'answered', 'parked', 'cancelled']),
		}),
		z.strictObject({
			...common,
			kind: z.literal('parked'),
			label,
			amountMinor: minor,
			decimals,
			nextAskAt: time,
			state: z.enum(['parked', 'skipped', 'bought']),
		}),
		z.strictObject({
			...common,
			kind: z.literal('category'),
			name: label,
			color: z.string().regex(/^#[\dA-F]{6}$/i),
		}),
		z.strictObject({
			...common,
			kind: z.literal('goal'),
			name: label,
			targetMinor: minor,
			decimals,
			type: z.enum(['normal', 'week52Small', 'week52Big']),
			startDate: day,
			photoId: z.uuid().nullable(),
		}),
		z.strictObject({
			...common,
			...terms,
			kind: z.literal('rule'),
			spans: z.array(z.strictObject({ ...terms, after: day, through: day.nullable() })),
		}),
		z.discriminatedUnion('id', [
			z.strictObject({
				...preference,
				id: z.literal('currency'),
				value: z.string().refine((code) => findCurrency(code) !== undefined),
			}),
			z.strictObject({
				...preference,
				id: z.literal('weekStart'),
				value: z.enum(['mon', 'sun']),
			}),
		]),
	])
	.refine((parsed) =>
		('spans' in parsed ? [parsed, ...parsed.spans] : [parsed]).every(withinLimit)
	);

function withinLimit(fields: object): boolean {
	const most = MAX_UNITS * 10 ** Number(Reflect.get(fields, 'decimals') ?? 0);
	return Object.entries(fields).every(
		([name, value]) => !name.endsWith('Minor') || value <= most
	);
}

/** What a blob holds once opened. A goal's photo travels with it, as base64. */
export interface Payload {
	version: 1;
	record: AnyRecord;
	photo?: string;
}

export const payloadSchema: z.ZodType<Payload> = z.strictObject({
	version: z.literal(1),
	record,
	photo: z
		.base64()
		.max(Math.ceil(PHOTO_BYTES / 3) * 4)
		.optional(),
});
