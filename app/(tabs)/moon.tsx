export { Moon as default } from '@/templates/Moon';
