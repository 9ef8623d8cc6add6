export { Sun as default } from '@/templates/Sun';
