import { nextColor } from '@/domain/categories';
import type { Category } from '@/domain/records';
import { newId } from '@/services/ids';

import { requirePlus } from './plus';
import { commitUndoable } from './undoable';

export function saveCategory(name: string, category?: Category): Promise<void> {
	return commitUndoable(({ head }) => {
		requirePlus(head, category ? undefined : 'category');
		const base = category ?? {
			kind: 'category',
			id: newId(),
			color: nextColor(head.digest.standing.category),
			createdAt: Date.now(),
		};
		return { save: [{ ...base, name }], title: 'Category saved', detail: name };
	});
}
