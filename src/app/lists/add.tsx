import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AddToListScreen } from "../../features/lists/AddToListScreen";

export default function AddToListRoute(): ReactElement {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return <AddToListScreen listId={listId} />;
}
