export { ErrorBoundary } from '@/features/shell/FailureScreens';
export { RootLayout as default } from '@/features/shell/RootLayout';
