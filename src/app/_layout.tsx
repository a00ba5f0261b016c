export { RouteErrorBoundary as ErrorBoundary } from "../features/recovery/ErrorBoundary";
export { RootLayout as default } from "../features/setup/RootLayout";
