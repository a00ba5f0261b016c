import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LibraryScreen } from "../../features/library/LibraryScreen";

export default function LibraryRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return <LibraryScreen categoryId={categoryId} />;
}
