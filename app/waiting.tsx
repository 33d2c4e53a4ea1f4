export { WaitingScreen as default } from '@/components/shell/parts';
