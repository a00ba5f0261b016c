import type { Source } from "../../domain/theme";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { listDependentRules } from "../../storage/sourceDeletion";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";

interface SourceDeletion extends Source {
  name: string;
  /** What happens to the source's wallpapers. */
  effects: string;
}

/** Asks before deleting a category or a list, and names the rules that would be deleted with it. */
export function useConfirmSourceDeletion(): (deletion: SourceDeletion) => Promise<boolean> {
  const { database } = useRuntime().storage;
  const { confirm } = useDialogs();
  const { describeRule } = useRuleDescriptions();
  const text = strings.library;

  return (deletion) => {
    const ruleLines = listDependentRules(database, deletion).map(({ themeName, rule }) =>
      text.dependentRule(themeName, describeRule(rule)),
    );
    const ruleText =
      ruleLines.length === 0
        ? text.noDependentRules
        : [text.dependentRules(ruleLines.length), ...ruleLines].join("\n");
    return confirm({
      title: text.deleteSourceTitle(deletion.name),
      message: `${deletion.effects}\n\n${ruleText}`,
      confirmLabel: common.delete,
      isDestructive: true,
    });
  };
}
