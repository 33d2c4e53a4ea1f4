import type { ReactNode } from 'react';

import { checkCategoryName } from '@/domain/categories';
import type { Category } from '@/domain/records';
import { collect, useField } from '@/hooks/use-field';
import { useBook } from '@/store/book';
import { saveCategory } from '@/store/categories';
import { deleteRecord } from '@/store/undoable';

import { TextField } from '../form/text-field';
import { DeleteButton } from '../sheet/delete-button';
import { FormSheet, useSaving } from '../sheet/form-sheet';
import { Hint } from '../ui/words';

export function CategorySheet({ category }: { category?: Category }): ReactNode {
	const others = useBook((book) => book.digest.standing.category).filter(
		({ id }) => id !== category?.id
	);
	const saving = useSaving();
	const name = useField(category?.name ?? '', (text) => checkCategoryName(text, others));
	const save = (): void =>
		saving.run(() => {
			const values = collect({ name });
			return values && saveCategory(values.name, category);
		});
	return (
		<FormSheet
			title={category ? 'Edit category' : 'New category'}
			saving={saving}
			onSave={save}
			edited={name.edited}
			operators={false}
		>
			<TextField
				name="Name"
				field={name}
				autoFocus={!category}
				returnKeyType="done"
				onReturn={save}
			/>
			{category && (
				<>
					<DeleteButton
						saving={saving}
						job={() => deleteRecord(category, category.name)}
					/>
					<Hint className="text-center">Deleting a category keeps its entries.</Hint>
				</>
			)}
		</FormSheet>
	);
}
