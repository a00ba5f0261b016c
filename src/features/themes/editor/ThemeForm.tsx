import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { targetSchema } from "../../../domain/fields";
import { MAX_NAME_LENGTH } from "../../../domain/limits";
import type { Theme } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { common } from "../../../i18n/common";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { ButtonRow } from "../../../ui/ButtonRow";
import { IconButton } from "../../../ui/IconButton";
import { navigateBack } from "../../../ui/navigateBack";
import { Screen } from "../../../ui/Screen";
import { Section } from "../../../ui/Section";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { TextField } from "../../../ui/TextField";
import { useAction } from "../../../ui/useAction";
import { useDiscardGuard } from "../../../ui/useDiscardGuard";
import { useSnackbar } from "../../../ui/useSnackbar";
import { HelpButton } from "../../help/HelpButton";
import type { SourceSummary } from "../../library/queries";
import { RuleSheet } from "../../rules/RuleSheet";
import { useSettings } from "../../settings/useSettings";
import type { ThemeEntry } from "../queries";
import { findNameError } from "../themeDrafts";
import { getDraftTrialHref, getEditorHref } from "../themeRoutes";
import { useThemeAccess } from "../useThemeAccess";
import { useThemeMenu } from "../useThemeMenu";
import { RuleList } from "./RuleList";
import { useRuleEditing } from "./useRuleEditing";

const text = strings.themes.editor;

/** With more rules the name field, and so its error, may be scrolled out of view. */
const MAX_UNSCROLLED_RULE_COUNT = 3;

interface ThemeFormProps {
  title: string;
  initialTheme: Theme;
  /** Absent for a new theme. */
  storedEntry: ThemeEntry | undefined;
  sources: readonly SourceSummary[];
}

export function ThemeForm({
  title,
  initialTheme,
  storedEntry,
  sources,
}: ThemeFormProps): ReactElement {
  const { showSnackbar } = useSnackbar();
  const { proUnlocked } = useSettings();
  const { saveWithAccessChecks } = useThemeAccess();
  const [savedTheme, setSavedTheme] = useState(initialTheme);
  const [draft, setDraft] = useState(initialTheme);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const ruleEditing = useRuleEditing(draft, setDraft, sources);
  const { allowLeave } = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(savedTheme));

  const nameError = findNameError(draft.name);
  const isNameErrorShown = wasSubmitted || draft.name.length > MAX_NAME_LENGTH;
  const isActive = storedEntry?.theme.active ?? false;
  const rulesError = isActive && draft.rules.length === 0 ? text.activeNeedsRule : null;

  function closeEditor(): void {
    allowLeave();
    navigateBack();
  }

  const { openMenu } = useThemeMenu({
    onDuplicated: (copy) => {
      allowLeave();
      router.replace(getEditorHref(copy.id));
    },
    onReset: (theme) => {
      setSavedTheme(theme);
      setDraft(theme);
    },
    onDeleted: closeEditor,
  });

  const save = useAction(async () => {
    setWasSubmitted(true);
    if (nameError && draft.rules.length > MAX_UNSCROLLED_RULE_COUNT) {
      showSnackbar({ message: text.checkName });
    }
    if (nameError || rulesError) return;
    Keyboard.dismiss();
    if (!(await saveWithAccessChecks(draft))) return;
    showSnackbar({ message: text.saved(draft.name.trim()) });
    closeEditor();
  }, text.saveFailed);

  return (
    <View style={styles.fill}>
      <Screen
        title={title}
        body="list"
        actions={
          <>
            {storedEntry && (
              <IconButton
                icon="more_vert"
                label={common.moreOptions}
                onPress={() =>
                  openMenu({
                    ...draft,
                    name: draft.name.trim() || savedTheme.name,
                    active: isActive,
                  })
                }
              />
            )}
            <HelpButton topic="themeEditor" />
          </>
        }
        footer={
          <ButtonRow>
            {draft.rules.length > 0 && (
              <Button
                variant="tonal"
                icon="play_arrow"
                label={strings.themes.card.try}
                onPress={() => router.push(getDraftTrialHref(draft))}
              />
            )}
            <Button
              label={common.save}
              isLoading={save.isRunning}
              onPress={save.run}
              style={styles.saveButton}
            />
          </ButtonRow>
        }
      >
        <RuleList
          rules={draft.rules}
          sources={sources}
          editing={ruleEditing}
          error={rulesError}
          header={
            <>
              {storedEntry?.needsPro && !proUnlocked && (
                <Banner icon="lock" message={text.needsPro} />
              )}
              <TextField
                label={common.name}
                placeholder={text.namePlaceholder}
                value={draft.name}
                maxLength={MAX_NAME_LENGTH}
                error={isNameErrorShown ? nameError : null}
                returnKeyType="done"
                onChangeText={(name) => setDraft({ ...draft, name })}
              />
              <Section title={text.showOn}>
                <SegmentedControl
                  label={text.showOn}
                  options={targetSchema.options.map((value) => ({
                    value,
                    label: text.targets[value],
                  }))}
                  value={draft.target}
                  onValueChange={(target) => setDraft({ ...draft, target })}
                />
              </Section>
            </>
          }
        />
      </Screen>
      {ruleEditing.sheet && <RuleSheet sources={sources} {...ruleEditing.sheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  saveButton: { flexGrow: 1 },
});
