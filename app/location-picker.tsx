export { LocationPicker as default } from '@/templates/LocationPicker';
