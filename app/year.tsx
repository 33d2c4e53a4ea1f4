export { YearScreen as default } from '@/components/shell/parts';
