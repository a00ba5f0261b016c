import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Condition } from "../../domain/condition";
import { MAX_EXTRA_CONDITION_COUNT } from "../../domain/limits";
import { getRuleConditions, isUnconditional, type Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { Button } from "../../ui/Button";
import { ButtonRow } from "../../ui/ButtonRow";
import { Sheet } from "../../ui/Sheet";
import { spacing, wallpaperPalette } from "../../ui/tokens";
import { useSnackbar } from "../../ui/useSnackbar";
import { useFormat } from "../format/useFormat";
import type { SourceSummary } from "../library/queries";
import { ConditionSection } from "./ConditionSection";
import { describeRuleSentence } from "./describeConditions";
import { addRuleCondition, findConditionError, setRuleConditions } from "./ruleDraft";
import { RulePicture } from "./RulePicture";
import { SourceSection } from "./SourceSection";
import { findSource } from "./sources";
import { TriggerSection } from "./TriggerSection";
import { useLiveReadings } from "./useLiveReadings";

const text = strings.rules;

/** The share of the window's height that stays free for the wallpaper. */
const PICTURE_HEIGHT_SHARE = 0.14;

/** In a shorter window, or with larger text, the sentence and the picture yield to the controls. */
const MIN_TALL_HEIGHT = 700;

export interface RuleSheetProps {
  initialRule: Rule;
  sources: readonly SourceSummary[];
  onSave: (rule: Rule) => void;
  /** Absent for a new rule. */
  onDelete?: () => void;
  onClose: () => void;
}

/** The rule editor. It covers its parent with the rule's wallpaper and opens a sheet over it. */
export function RuleSheet({
  initialRule,
  sources,
  onSave,
  onDelete,
  onClose,
}: RuleSheetProps): ReactElement {
  const format = useFormat();
  const { showSnackbar } = useSnackbar();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  // The sheet is a window above every screen, so it closes while a remedy's screen is open.
  const isFocused = useIsFocused();
  const [rule, setRule] = useState(initialRule);
  const [typeChooserIndex, setTypeChooserIndex] = useState(onDelete ? null : 0);
  const readings = useLiveReadings([rule]);
  const isTall = windowHeight / fontScale >= MIN_TALL_HEIGHT;
  const conditions = getRuleConditions(rule);
  const sourceName = findSource(sources, rule)?.name ?? text.source.missing;
  const canAddCondition =
    !isUnconditional(rule) && rule.extraConditions.length < MAX_EXTRA_CONDITION_COUNT;

  function replaceCondition(index: number, replacements: readonly Condition[]): void {
    const nextConditions = conditions.flatMap((condition, conditionIndex) =>
      conditionIndex === index ? replacements : [condition],
    );
    setRule(setRuleConditions(rule, nextConditions));
    setTypeChooserIndex(null);
  }

  function addCondition(): void {
    setRule(addRuleCondition(rule));
    setTypeChooserIndex(conditions.length);
  }

  function submitRule(): void {
    const error = conditions.map(findConditionError).find((message) => message !== null);
    if (error) showSnackbar({ message: error });
    else onSave(rule);
  }

  return (
    <View style={styles.backdrop}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.picture}>
        <RulePicture rule={rule} sources={sources} />
      </View>
      <Sheet
        isOpen={isFocused}
        isDirty={JSON.stringify(rule) !== JSON.stringify(initialRule)}
        isTitlePinned={isTall}
        topGap={isTall ? windowHeight * PICTURE_HEIGHT_SHARE : spacing.xxl}
        title={describeRuleSentence(rule, sourceName, format)}
        onClose={onClose}
        footer={
          <ButtonRow>
            {onDelete && (
              <Button
                variant="tonal"
                label={common.delete}
                accessibilityLabel={text.deleteRule}
                icon="delete"
                onPress={onDelete}
              />
            )}
            <Button label={common.done} onPress={submitRule} style={styles.doneButton} />
          </ButtonRow>
        }
      >
        <View style={styles.conditions}>
          {conditions.map((condition, index) => (
            <ConditionSection
              key={index}
              title={index === 0 ? text.when : text.andWhen}
              condition={condition}
              readings={readings}
              isChoosingType={typeChooserIndex === index}
              onChoosingTypeChange={(isChoosing) => setTypeChooserIndex(isChoosing ? index : null)}
              onChange={(nextCondition) => replaceCondition(index, [nextCondition])}
              onRemove={conditions.length > 1 ? () => replaceCondition(index, []) : undefined}
            />
          ))}
          {canAddCondition && (
            <Button
              variant="text"
              isCompact
              icon="add"
              label={text.addCondition}
              onPress={addCondition}
              style={styles.addButton}
            />
          )}
        </View>
        <SourceSection rule={rule} sources={sources} onChange={setRule} />
        <TriggerSection rule={rule} onChange={setRule} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: wallpaperPalette.background,
  },
  // Raised, so that the strip above the sheet shows the subject and not the empty sky.
  picture: { height: "100%", top: "-34%" },
  conditions: { gap: spacing.md },
  // The touch target is taller than the label, and overlaps the gaps around it.
  addButton: { alignSelf: "flex-start", marginVertical: -spacing.md },
  doneButton: { flexGrow: 1 },
});
