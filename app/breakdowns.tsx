export { BreakdownsScreen as default } from '@/components/shell/parts';
