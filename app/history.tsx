export { HistoryScreen as default } from '@/components/shell/parts';
