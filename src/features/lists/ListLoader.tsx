import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import type { ListSource } from "../library/sources";
import { useListsQuery } from "./queries";

interface ListLoaderProps {
  listId: string;
  children: (list: ListSource) => ReactElement;
}

/** Shows the loading, error or not-found screen until the list is available. */
export function ListLoader({ listId, children }: ListLoaderProps): ReactElement {
  const { data: lists, isFetching, isError, refetch } = useListsQuery();
  const reload = useAction(async () => refetch(), common.loadFailedTitle);
  const list = lists?.find(({ sourceId }) => sourceId === listId);
  if (list) return children(list);

  function renderBody(): ReactElement {
    if (isFetching) return <LoadingState />;
    if (isError) return <ErrorState onRetry={reload.run} />;
    return (
      <EmptyState
        icon="playlist_remove"
        title={strings.lists.notFoundTitle}
        action={{ label: strings.lists.showLists, onPress: () => router.dismissTo("/lists") }}
      />
    );
  }

  return <Screen title={strings.lists.title}>{renderBody()}</Screen>;
}
