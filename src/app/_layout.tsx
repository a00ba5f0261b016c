export { RootLayout as default } from "../features/setup/RootLayout";
