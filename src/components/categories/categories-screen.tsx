import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@/domain/records';
import { useBook } from '@/store/book';

import { PlusScreen, useEditor } from '../plus/plus-screen';
import { Row } from '../ui/row';
import { CategorySheet } from './category-sheet';

function CategoryRow({ category }: { category: Category }): ReactNode {
	const edit = useEditor(<CategorySheet category={category} />);
	const swatch = (
		<View className="m-2 h-6 w-6 rounded-full" style={{ backgroundColor: category.color }} />
	);
	return <Row testID="category-row" lead={swatch} title={category.name} onPress={edit} />;
}

export default function CategoriesScreen(): ReactNode {
	const categories = useBook((book) => book.digest.standing.category);
	return (
		<PlusScreen
			title="Categories"
			icon="tag"
			purpose="Add categories such as Food or Travel, and choose one as you log."
			empty={categories.length === 0}
			add={{ title: 'New category', sheet: <CategorySheet /> }}
		>
			{categories.map((category) => (
				<CategoryRow key={category.id} category={category} />
			))}
		</PlusScreen>
	);
}
