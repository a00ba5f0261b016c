import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddWizardScreen } from "../features/addWizard/AddWizardScreen";
import { WALLPAPER_TYPES } from "../features/addWizard/selection";

export default function AddRoute(): ReactElement {
  const { categoryId, type } = useLocalSearchParams<{ categoryId?: string; type?: string }>();
  const initialType = WALLPAPER_TYPES.find((knownType) => knownType === type);
  return <AddWizardScreen categoryId={categoryId} initialType={initialType} />;
}
