import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Readings, RuleExplanation } from "../../engine/types";
import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { Tag } from "../../ui/Tag";
import { spacing } from "../../ui/tokens";
import { useSourcesQuery } from "../library/queries";
import { capitalizeText } from "../rules/describeConditions";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";
import { useSettings } from "../settings/useSettings";
import { useRuleExplanationsQuery } from "./queries";

const text = strings.home.why;

interface ExplanationRowProps {
  explanation: RuleExplanation;
  readings: Readings;
}

function ExplanationRow({ explanation, readings }: ExplanationRowProps): ReactElement {
  const { rule, conditions, status } = explanation;
  const { describeCondition, describeRule, describeResult } = useRuleDescriptions();
  const source = useSourcesQuery().data?.find(
    ({ sourceType, sourceId }) => sourceType === rule.sourceType && sourceId === rule.sourceId,
  );
  const resultLines = conditions.map(({ condition, result }) => {
    const resultText = describeResult(condition, result, readings);
    return conditions.length > 1
      ? text.conditionResult(describeCondition(condition), resultText)
      : capitalizeText(resultText);
  });
  const needsAccessibility = status === "needsAccessibility";
  const statusLines = status === "outranked" ? [text.outranked] : resultLines;

  return (
    <Row
      thumbnail={source?.thumbnails[0] ?? null}
      title={text.ruleTitle(describeRule(rule), source?.name ?? "")}
      subtitle={needsAccessibility ? text.needsAccessibility : statusLines.join("\n")}
      subtitleColor={needsAccessibility ? "warning" : "secondary"}
      trailing={status === "selected" && <Tag label={strings.home.now} />}
    />
  );
}

/** Lists each rule of the active theme with its result and reading. */
export function WhySheet({
  themeId,
  onClose,
}: {
  themeId: string;
  onClose: () => void;
}): ReactElement {
  const { masterOn } = useSettings();
  const { data, isError, refetch } = useRuleExplanationsQuery();

  function leaveFor(href: Parameters<typeof router.push>[0]): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={text.title}
      message={masterOn ? text.message : text.pausedMessage}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            variant="tonal"
            label={strings.home.history}
            onPress={() => leaveFor("/history")}
            style={styles.button}
          />
          <Button
            label={text.editTheme}
            onPress={() => leaveFor({ pathname: "/themes/edit", params: { themeId } })}
            style={styles.button}
          />
        </View>
      }
    >
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && !data && <LoadingState />}
      <RowGroup>
        {data?.explanations.map((explanation) => (
          <ExplanationRow
            key={explanation.rule.id}
            explanation={explanation}
            readings={data.readings}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
