import { useState } from "react";
import { Keyboard } from "react-native";

import { createId } from "../../../domain/createId";
import type { Rule, Theme } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { common } from "../../../i18n/common";
import { moveItem } from "../../../ui/reorder";
import { useAction } from "../../../ui/useAction";
import { useDialogs } from "../../../ui/useDialogs";
import { useSnackbar } from "../../../ui/useSnackbar";
import type { SourceSummary } from "../../library/queries";
import { createRuleDraft } from "../../rules/ruleDraft";
import type { RuleSheetProps } from "../../rules/RuleSheet";
import { assertRoomForRule, getNewRuleIndex, insertRule, setThemeRules } from "../themeDrafts";

const text = strings.themes.editor;

export interface RuleEditing {
  addRule: () => void;
  editRule: (rule: Rule) => void;
  moveRule: (fromIndex: number, toIndex: number) => void;
  openRuleMenu: (rule: Rule, title: string) => void;
  /** Null while no rule is open. */
  sheet: Omit<RuleSheetProps, "sources"> | null;
}

/** The operations on the rules of an unsaved theme. */
export function useRuleEditing(
  draft: Theme,
  setDraft: (draft: Theme) => void,
  sources: readonly SourceSummary[],
): RuleEditing {
  const { chooseAction } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const [openRule, setOpenRule] = useState<Rule | null>(null);
  const setRules = (rules: readonly Rule[]): void => setDraft(setThemeRules(draft, rules));
  const isInDraft = (rule: Rule): boolean => draft.rules.some(({ id }) => id === rule.id);
  const failureMessage = strings.themes.menu.failed;

  // An action runs with the latest draft, which Undo needs, and shows a refusal at the limit.
  const insertion = useAction(async (rule: Rule, index: number) => {
    if (!isInDraft(rule)) setDraft(insertRule(draft, rule, index));
  }, failureMessage);

  function editRule(rule: Rule): void {
    Keyboard.dismiss();
    setOpenRule(rule);
  }

  const addition = useAction(async () => {
    assertRoomForRule(draft);
    editRule(createRuleDraft(draft.id, sources));
  }, failureMessage);

  function saveRule(rule: Rule): void {
    if (isInDraft(rule)) setRules(draft.rules.map((old) => (old.id === rule.id ? rule : old)));
    else insertion.run(rule, getNewRuleIndex(draft, rule));
    setOpenRule(null);
  }

  function deleteRule(rule: Rule): void {
    setRules(draft.rules.filter(({ id }) => id !== rule.id));
    setOpenRule(null);
    showSnackbar({
      message: text.ruleDeleted,
      action: { label: common.undo, onPress: () => insertion.run(rule, rule.priority) },
    });
  }

  const menu = useAction(async (rule: Rule, title: string) => {
    const choice = await chooseAction({
      title,
      actions: [
        { value: "duplicate", label: text.duplicateRule, icon: "content_copy" },
        { value: "delete", label: strings.rules.deleteRule, icon: "delete", isDestructive: true },
      ],
    });
    if (choice === "duplicate") insertion.run({ ...rule, id: createId() }, rule.priority + 1);
    if (choice === "delete") deleteRule(rule);
  }, failureMessage);

  return {
    addRule: addition.run,
    editRule,
    moveRule: (fromIndex, toIndex) => setRules(moveItem(draft.rules, fromIndex, toIndex)),
    openRuleMenu: menu.run,
    sheet: openRule && {
      initialRule: openRule,
      onSave: saveRule,
      onDelete: isInDraft(openRule) ? () => deleteRule(openRule) : undefined,
      onClose: () => setOpenRule(null),
    },
  };
}
