import { ScreenErrorBoundary } from "../features/recovery/ErrorBoundary";

export { RootLayout as default } from "../features/setup/RootLayout";

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
