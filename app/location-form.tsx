export { LocationForm as default } from '@/templates/LocationForm';
