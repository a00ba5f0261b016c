import { skipToken } from "@reduxjs/toolkit/query";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getRuleConditions, isUnconditional, type Rule } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { Banner } from "../../../ui/Banner";
import { Divider } from "../../../ui/Card";
import { EmptyState } from "../../../ui/EmptyState";
import { Icon } from "../../../ui/Icon";
import { ReorderList } from "../../../ui/ReorderList";
import { Row } from "../../../ui/Row";
import { Section } from "../../../ui/Section";
import { Tag } from "../../../ui/Tag";
import { spacing } from "../../../ui/tokens";
import { useIsLargeText } from "../../../ui/useIsLargeText";
import { useFormat } from "../../format/useFormat";
import type { SourceSummary } from "../../library/queries";
import { describeRuleBriefly } from "../../rules/describeConditions";
import { describeChanges } from "../../rules/intervals";
import { useEvaluatedRulesQuery } from "../../rules/queries";
import { findSource } from "../../rules/sources";
import { useFindMissingInput } from "../../rules/useFindMissingInput";
import { useLiveReadings } from "../../rules/useLiveReadings";
import type { RuleEditing } from "./useRuleEditing";

const text = strings.themes.editor;

const ILLUSTRATION_CATEGORY_IDS = ["dusk", "rain", "night"];

interface RuleListProps {
  rules: readonly Rule[];
  sources: readonly SourceSummary[];
  editing: RuleEditing;
  error: string | null;
  /** The form's other fields, which scroll with the rules. */
  header: ReactNode;
}

export function RuleList({ rules, sources, editing, error, header }: RuleListProps): ReactElement {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const findMissingInput = useFindMissingInput();
  const readings = useLiveReadings(rules);
  const { data: explanations = [] } = useEvaluatedRulesQuery(
    readings ? { rules, overrides: readings } : skipToken,
  );

  const getStatus = ({ id }: Rule) => explanations.find(({ rule }) => rule.id === id)?.status;
  const listMissingInputs = (rule: Rule) =>
    getRuleConditions(rule).flatMap(({ type }) => findMissingInput(type) ?? []);
  const getTitle = (rule: Rule): string =>
    strings.rules.title(
      describeRuleBriefly(rule, format),
      findSource(sources, rule)?.name ?? strings.rules.source.missing,
    );
  // The engine skips a rule of live wallpapers without accessibility access, so it hides nothing.
  const lastReachableIndex = rules.findIndex(
    (rule) => isUnconditional(rule) && getStatus(rule) !== "needsAccessibility",
  );

  function findWarning(rule: Rule, index: number): string | null {
    const [missingInput] = listMissingInputs(rule);
    if (lastReachableIndex >= 0 && index > lastReachableIndex) return text.unreachable;
    if (missingInput) return text.missingInputs[missingInput];
    if (getStatus(rule) === "needsAccessibility") return strings.rules.needsAccessibility;
    return findSource(sources, rule)?.itemCount ? null : text.sourceEmpty;
  }

  function renderRule(rule: Rule, index: number): ReactElement {
    const warning = findWarning(rule, index);
    return (
      <Row
        thumbnail={findSource(sources, rule)?.thumbnails[0] ?? null}
        title={getTitle(rule)}
        subtitle={warning ?? describeChanges(rule)}
        subtitleColor={warning ? "warning" : "secondary"}
        numberOfLines={isLargeText ? undefined : 2}
        tag={getStatus(rule) === "selected" && <Tag label={text.now} />}
        onPress={() => editing.editRule(rule)}
        onLongPress={() => editing.openRuleMenu(rule, getTitle(rule))}
      />
    );
  }

  return (
    <ReorderList
      items={rules}
      getKey={(rule) => rule.id}
      getLabel={getTitle}
      renderItem={renderRule}
      onReorder={editing.moveRule}
      header={
        <>
          {header}
          <Section title={text.rules}>
            {error !== null && <Banner tone="error" message={error} />}
            {rules.flatMap(listMissingInputs).includes("location") && (
              <Banner
                tone="warning"
                icon="location_off"
                message={text.needsLocation}
                action={{
                  label: strings.rules.unavailable.setLocation,
                  onPress: () => router.push("/settings/location"),
                }}
              />
            )}
          </Section>
        </>
      }
      lastRow={
        <>
          <Row
            color="accent"
            title={strings.rules.addRule}
            leading={
              <View style={styles.addIcon}>
                <Icon name="add" color="accent" />
              </View>
            }
            onPress={editing.addRule}
          />
          {rules.length === 0 && (
            <>
              <Divider />
              <EmptyState
                title={text.noRulesTitle}
                message={text.noRulesMessage}
                pictures={ILLUSTRATION_CATEGORY_IDS.map(
                  (sourceId) =>
                    findSource(sources, { sourceType: "category", sourceId })?.thumbnails[0] ??
                    null,
                )}
                style={styles.emptyState}
              />
            </>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { gap: spacing.sm, paddingVertical: spacing.lg },
  // As wide as the thumbnails above it.
  addIcon: { width: 40, alignItems: "center" },
});
