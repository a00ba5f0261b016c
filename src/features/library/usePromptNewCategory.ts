import type { Category } from "../../domain/category";
import { strings } from "../../i18n";
import { listCategories } from "../../storage/categories";
import { useRuntime } from "../../store/StoreProvider";
import { createCategory } from "./categoryOperations";
import { usePromptName } from "./usePromptName";

/** Asks for a name and creates the category. Resolves with null if the user cancels. */
export function usePromptNewCategory(): () => Promise<Category | null> {
  const runtime = useRuntime();
  const promptName = usePromptName();
  return async () => {
    const siblings = listCategories(runtime.storage.database);
    const name = await promptName({ title: strings.library.newCategory, siblings });
    return name === null ? null : createCategory(runtime, name);
  };
}
