export { handleSystemLink as redirectSystemPath } from '@/actions/widgets';
