export { DevicesScreen as default } from '@/components/shell/parts';
