import { MAX_NAME_LENGTH } from "../../domain/limits";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useDialogs } from "../../ui/useDialogs";

interface NamePrompt {
  title: string;
  /** The categories or the lists whose names are taken. */
  siblings: readonly { name: string }[];
  /** Absent when creating. */
  currentName?: string;
}

/** Asks for a category's or a list's name. Resolves with null if the user cancels. */
export function usePromptName(): (prompt: NamePrompt) => Promise<string | null> {
  const { promptText } = useDialogs();
  return ({ title, siblings, currentName }) => {
    const takenNames = siblings
      .filter(({ name }) => name !== currentName)
      .map(({ name }) => name.toLowerCase());
    return promptText({
      title,
      label: common.name,
      initialValue: currentName,
      maxLength: MAX_NAME_LENGTH,
      confirmLabel: currentName === undefined ? common.create : common.save,
      validate: (name) =>
        takenNames.includes(name.toLowerCase()) ? strings.library.nameTaken : null,
    });
  };
}
