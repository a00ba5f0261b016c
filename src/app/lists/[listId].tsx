import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ListScreen } from "../../features/lists/ListScreen";

export default function ListRoute(): ReactElement {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return <ListScreen listId={listId} />;
}
