import type { ReactElement } from "react";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { getConditionIcon } from "../rules/conditionIcons";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";

const text = strings.home;

interface HomeHeaderProps {
  status: EngineStatus;
  onExplain: () => void;
}

export function HomeHeader({
  status: { activeTheme, currentRule },
  onExplain,
}: HomeHeaderProps): ReactElement {
  const { describeRule } = useRuleDescriptions();
  return (
    <>
      <Text variant="bodySmall" color="secondary">
        {text.activeTheme}
      </Text>
      <Text role="heading" variant="title" numberOfLines={2}>
        {activeTheme?.name ?? text.noneActive}
      </Text>
      {activeTheme && (
        <Chip
          icon={currentRule ? getConditionIcon(currentRule.condition) : "rule"}
          label={currentRule ? describeRule(currentRule) : text.noRuleMatches}
          accessibilityHint={text.whyHint}
          onPress={onExplain}
          style={{ maxWidth: "100%" }}
          testID="rule-chip"
        />
      )}
    </>
  );
}
