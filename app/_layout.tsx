export { RootLayout as default } from '../ui/shell/RootLayout';
export { UnexpectedErrorScreen as ErrorBoundary } from '../ui/shell/UnexpectedErrorScreen';

// Keeps the tabs below a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };
