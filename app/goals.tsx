export { GoalsScreen as default } from '@/components/shell/parts';
