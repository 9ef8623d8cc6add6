export { Finder as default } from '@/templates/Finder';
