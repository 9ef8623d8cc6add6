export { Welcome as default } from '@/templates/Welcome';
