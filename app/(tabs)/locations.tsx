export { Locations as default } from '@/templates/Locations';
