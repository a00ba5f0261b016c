import type { ReactElement } from "react";

import { common } from "../../i18n/common";
import type { CategorySummary } from "../../storage/categories";
import { useCategoriesQuery } from "../../store/queries";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";

export interface LoadedCategories {
  categories: readonly CategorySummary[];
  /** The selected category. */
  category: CategorySummary;
}

interface CategoryLoaderProps {
  /** The title of the loading and error screens. */
  title: string;
  /** An absent or unknown ID selects the first category. */
  categoryId: string | undefined;
  children: (loaded: LoadedCategories) => ReactElement;
}

export function CategoryLoader({ title, categoryId, children }: CategoryLoaderProps): ReactElement {
  const { data: categories = [], isError, refetch } = useCategoriesQuery();
  const reload = useAction(async () => refetch(), common.loadFailedTitle);
  const category = categories.find(({ id }) => id === categoryId) ?? categories[0];
  if (category) return children({ categories, category });
  return (
    <Screen title={title}>
      {isError ? <ErrorState onRetry={reload.run} /> : <LoadingState />}
    </Screen>
  );
}
