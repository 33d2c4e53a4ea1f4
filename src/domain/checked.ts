/** The result of reading what someone typed: the value, or a message that names the cause. */
export type Checked<T> = { ok: true; value: T } | { ok: false; message: string };

export function accepted<T>(value: T): Checked<T> {
	return { ok: true, value };
}

export function refused(message: string): Checked<never> {
	return { ok: false, message };
}

/** A failure whose message is written for the user, and is shown as it stands. */
export class Refusal extends Error {}

/** What to tell the user about a failure. `fallback` serves for those not written for them. */
export function explain(error: unknown, fallback: string): string {
	return error instanceof Refusal ? error.message : fallback;
}
