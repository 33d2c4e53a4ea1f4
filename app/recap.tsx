export { RecapScreen as default } from '@/components/shell/parts';
