import { strings } from "../../i18n";
import { type ListHeader, listLists } from "../../storage/lists";
import { useRuntime } from "../../store/StoreProvider";
import { usePromptName } from "../library/usePromptName";
import { createList } from "./listOperations";

/** Asks for a name and creates the list. Resolves with null if the user cancels. */
export function usePromptNewList(): () => Promise<ListHeader | null> {
  const runtime = useRuntime();
  const promptName = usePromptName();
  return async () => {
    const siblings = listLists(runtime.storage.database);
    const name = await promptName({ title: strings.lists.newList, siblings });
    return name === null ? null : createList(runtime, name);
  };
}
