import type { Goal } from '@/domain/records';
import { newId } from '@/services/ids';
import { keepOnlyPhotos, writePhoto } from '@/services/photos';

import { useBook } from './book';
import { present } from './clock';
import { requirePlus } from './plus';
import { commitUndoable } from './undoable';

export interface GoalInput extends Pick<Goal, 'name' | 'targetMinor' | 'decimals' | 'type'> {
	/** A new base64 JPEG, null for none, or undefined to keep the one there is. */
	photo?: string | null;
}

/** Null where the photo could not be stored. */
function storePhoto(photo: string): Promise<string | null> {
	const id = newId();
	return writePhoto(id, photo).then(
		() => id,
		() => null
	);
}

export async function saveGoal({ photo, ...fields }: GoalInput, goal?: Goal): Promise<void> {
	const { now, today } = present();
	const stored = photo ? await storePhoto(photo) : null;
	const photoId = photo === null ? null : (stored ?? goal?.photoId ?? null);
	// A goal that becomes a 52-week challenge starts it at week 1.
	const startDate =
		!goal || (goal.type === 'normal' && fields.type !== 'normal') ? today : goal.startDate;
	await commitUndoable(({ head }) => {
		requirePlus(head, goal ? undefined : 'goal');
		return {
			save: [
				{
					kind: 'goal',
					id: goal?.id ?? newId(),
					createdAt: goal?.createdAt ?? now,
					...fields,
					startDate,
					photoId,
				},
			],
			title: photo && !stored ? 'Goal saved, without the photo' : 'Goal saved',
			detail: fields.name,
		};
	});
}

/** Replaced photos are kept until the next start, since Undo may bring them back. */
export function sweepPhotos(): Promise<void> {
	const used = useBook.getState().digest.standing.goal.flatMap(({ photoId }) => photoId ?? []);
	// What a failure leaves behind goes at the next start.
	return keepOnlyPhotos(used).catch(() => {});
}
