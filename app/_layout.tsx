export { RootLayout as default } from '../ui/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '../ui/failures/CrashScreen';
