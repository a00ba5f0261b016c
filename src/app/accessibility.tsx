export { AccessibilityScreen as default } from "../features/live/AccessibilityScreen";
