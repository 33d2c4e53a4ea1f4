export { RecurringScreen as default } from '@/components/shell/parts';
