import { strings } from "../../i18n";
import { useDialogs } from "../../ui/useDialogs";
import type { SourceSummary } from "./sources";

interface Destination {
  id: string;
  name: string;
}

interface SourceChoice {
  title: string;
  sources: readonly SourceSummary[];
  createLabel: string;
  promptNewSource: () => Promise<Destination | null>;
}

/** Offers existing categories or lists, and a new one. Resolves with null if the user cancels. */
export function useChooseSource(): (choice: SourceChoice) => Promise<Destination | null> {
  const { chooseAction } = useDialogs();
  return async ({ title, sources, createLabel, promptNewSource }) => {
    const choice = await chooseAction<Destination | "create">({
      title,
      actions: [
        ...sources.map(({ sourceId, name, itemCount, thumbnails }) => ({
          value: { id: sourceId, name },
          label: name,
          subtitle: strings.library.wallpaperCount(itemCount),
          thumbnail: thumbnails[0] ?? null,
        })),
        { value: "create", label: createLabel, icon: "add" },
      ],
    });
    return choice === "create" ? promptNewSource() : choice;
  };
}
