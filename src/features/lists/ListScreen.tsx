import { router } from "expo-router";
import type { ReactElement } from "react";

import { type Order, orderSchema } from "../../domain/fields";
import { strings } from "../../i18n";
import { setListMode } from "../../storage/lists";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import type { IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { navigateBack } from "../../ui/navigateBack";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { useAction } from "../../ui/useAction";
import { HelpButton } from "../help/HelpButton";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import type { ListSource } from "../library/sources";
import { ListItems } from "./ListItems";
import { ListLoader } from "./ListLoader";
import { useListMenu } from "./useListMenu";

const MODE_ICONS: Record<Order, IconName> = { ordered: "format_list_numbered", random: "shuffle" };

export function ListScreen({ listId }: { listId: string }): ReactElement {
  return <ListLoader listId={listId}>{(list) => <LoadedListScreen list={list} />}</ListLoader>;
}

function LoadedListScreen({ list }: { list: ListSource }): ReactElement {
  const { database } = useRuntime().storage;
  const openMenu = useListMenu(navigateBack);
  const listId = list.sourceId;
  const changeMode = useAction(
    async (mode: Order) => setListMode(database, listId, mode),
    strings.library.saveFailed,
  );
  const isEmpty = list.itemCount === 0;
  const text = strings.lists;

  const modeControl = (
    <Section note={text.modeNotes[list.mode]}>
      <SegmentedControl
        label={text.modeLabel}
        options={orderSchema.options.map((mode) => ({
          value: mode,
          label: text.modes[mode],
          icon: MODE_ICONS[mode],
        }))}
        value={list.mode}
        onValueChange={changeMode.run}
      />
    </Section>
  );

  return (
    <Screen
      title={list.name}
      subtitle={isEmpty ? undefined : strings.library.wallpaperCount(list.itemCount)}
      body={isEmpty ? "scroll" : "list"}
      actions={
        <>
          <IconButton
            icon="more_vert"
            label={text.optionsOf(list.name)}
            onPress={() => openMenu(list)}
          />
          <HelpButton topic="lists" />
        </>
      }
      footer={
        <Button
          icon="add"
          label={text.addFromLibrary}
          onPress={() => router.push({ pathname: "/lists/add", params: { listId } })}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          pictures={ILLUSTRATION_PICTURES}
          title={text.emptyTitle}
          message={text.emptyMessage}
        />
      ) : (
        <ListItems listId={listId} header={modeControl} />
      )}
    </Screen>
  );
}
