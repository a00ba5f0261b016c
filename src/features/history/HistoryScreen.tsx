import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { coverAssets } from "../../../assets/covers";
import { strings } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen, useListContentStyle } from "../../ui/Screen";
import { HelpButton } from "../help/HelpButton";
import { HistoryRow } from "./HistoryRow";
import { markDayEdges } from "./markDayEdges";
import { useHistoryQuery } from "./queries";

const text = strings.history;

function HistoryList(): ReactElement {
  const { data: entries, isError, refetch } = useHistoryQuery();
  const contentStyle = useListContentStyle();
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!entries) return <LoadingState />;
  if (entries.length === 0) {
    return (
      <EmptyState
        pictures={["dawn", "clear", "night"].map((categoryId) => coverAssets[categoryId] ?? null)}
        title={text.emptyTitle}
        message={text.emptyMessage}
        action={{ label: text.chooseTheme, onPress: () => router.replace("/themes") }}
      />
    );
  }
  return (
    <FlashList
      data={markDayEdges(entries)}
      keyExtractor={({ entry }) => String(entry.id)}
      renderItem={({ item }) => <HistoryRow {...item} />}
      contentContainerStyle={contentStyle}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const hasEntries = Boolean(useHistoryQuery().data?.length);
  return (
    <Screen
      title={text.title}
      body={hasEntries ? "list" : "scroll"}
      actions={<HelpButton topic="history" />}
    >
      <HistoryList />
    </Screen>
  );
}
