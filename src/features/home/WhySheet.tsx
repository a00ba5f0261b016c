import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import type { Readings, RuleExplanation } from "../../engine/types";
import { strings } from "../../i18n";
import { ButtonPair } from "../../ui/ButtonPair";
import { RowGroup } from "../../ui/Card";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { Tag } from "../../ui/Tag";
import { useSourcesQuery } from "../library/queries";
import { capitalizeText } from "../rules/describeConditions";
import { findSource } from "../rules/sources";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";
import { useSettings } from "../settings/useSettings";
import { getEditorHref } from "../themes/themeRoutes";
import { useRuleExplanationsQuery } from "./queries";

const text = strings.home.why;

interface ExplanationRowProps {
  explanation: RuleExplanation;
  readings: Readings;
}

function ExplanationRow({ explanation, readings }: ExplanationRowProps): ReactElement {
  const { rule, conditions, status } = explanation;
  const { describeCondition, describeRule, describeResult } = useRuleDescriptions();
  const source = findSource(useSourcesQuery().data ?? [], rule);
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
      title={strings.rules.title(describeRule(rule), source?.name ?? "")}
      subtitle={needsAccessibility ? strings.rules.needsAccessibility : statusLines.join("\n")}
      subtitleColor={needsAccessibility ? "warning" : "secondary"}
      tag={status === "selected" && <Tag label={strings.home.now} />}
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

  function closeAndNavigate(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={text.title}
      message={masterOn ? text.message : text.pausedMessage}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: strings.home.history, onPress: () => closeAndNavigate("/history") }}
          primary={{
            label: strings.themes.editor.title,
            onPress: () => closeAndNavigate(getEditorHref(themeId)),
          }}
        />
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
