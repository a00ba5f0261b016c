export { GlobalEffectsScreen as default } from "../features/effects/GlobalEffectsScreen";
