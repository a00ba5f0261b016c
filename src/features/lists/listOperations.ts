import { createId } from "../../domain/createId";
import { nameSchema } from "../../domain/fields";
import { FAVOURITES_LIST_ID, STARTER_LIST_ID } from "../../domain/list";
import { strings } from "../../i18n";
import { appendListItems, insertList, type ListHeader, setListName } from "../../storage/lists";
import type { Runtime } from "../../store/runtime";

export function createList({ storage }: Runtime, name: string): ListHeader {
  const list: ListHeader = { id: createId(), name: nameSchema.parse(name), mode: "ordered" };
  insertList(storage.database, list);
  return list;
}

export function renameList({ storage }: Runtime, listId: string, name: string): void {
  setListName(storage.database, listId, nameSchema.parse(name));
}

/** The Interval List template reads the starter list, also after a reset. */
export function isListDeletable(listId: string): boolean {
  return listId !== STARTER_LIST_ID;
}

/** Creates the list if it does not exist. */
export function addToFavourites({ storage: { database } }: Runtime, wallpaperId: string): void {
  database.transact(["lists"], () => {
    const name = strings.builtIns.favouritesListName;
    insertList(database, { id: FAVOURITES_LIST_ID, name, mode: "random" });
    appendListItems(database, FAVOURITES_LIST_ID, [wallpaperId]);
  });
}
