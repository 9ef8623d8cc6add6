export { RenderError as ErrorBoundary } from '@/templates/RenderError';
export { RootLayout as default } from '@/templates/RootLayout';

/** A deep link to any other screen keeps the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
