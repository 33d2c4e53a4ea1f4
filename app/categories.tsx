export { CategoriesScreen as default } from '@/components/shell/parts';
