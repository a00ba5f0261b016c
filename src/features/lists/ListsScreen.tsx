import { router } from "expo-router";
import type { ReactElement } from "react";

import { STARTER_LIST_ID } from "../../domain/list";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { HelpButton } from "../help/HelpButton";
import { ListCard } from "./ListCard";
import { useListsQuery } from "./queries";
import { useListMenu } from "./useListMenu";
import { usePromptNewList } from "./usePromptNewList";

export function ListsScreen(): ReactElement {
  const { data: lists, isLoading, isError, refetch } = useListsQuery();
  const openMenu = useListMenu();
  const promptNewList = usePromptNewList();
  const reload = useAction(async () => refetch(), common.loadFailedTitle);
  const create = useAction(async () => {
    const list = await promptNewList();
    if (list) router.push(`/lists/${list.id}`);
  }, strings.library.saveFailed);
  const text = strings.lists;

  return (
    <Screen
      title={text.title}
      actions={<HelpButton topic="lists" />}
      footer={<Button icon="add" label={text.newList} onPress={create.run} />}
    >
      {isLoading && <LoadingState />}
      {isError && <ErrorState onRetry={reload.run} />}
      {lists?.map((list) => (
        <ListCard key={list.sourceId} list={list} onOpenMenu={openMenu} />
      ))}
      {lists?.every(({ sourceId }) => sourceId === STARTER_LIST_ID) && (
        <Banner icon="playlist_add" title={text.introTitle} message={text.introMessage} />
      )}
    </Screen>
  );
}
