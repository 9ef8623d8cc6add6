export { DefaultLocationPicker as default } from '@/templates/DefaultLocationPicker';
