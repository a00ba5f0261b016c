import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { HelpButton } from "../help/HelpButton";
import { getConditionIcon } from "../rules/conditionIcons";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";

const text = strings.home;

/** A longer name gets smaller type, so that all of it fits beside the buttons. */
const MAX_TITLE_LENGTH = 16;

interface HomeHeaderProps {
  status: EngineStatus;
  onExplain: () => void;
}

export function HomeHeader({
  status: { activeTheme, currentRule, lastChangeAtMs },
  onExplain,
}: HomeHeaderProps): ReactElement {
  const { describeRule } = useRuleDescriptions();
  const name = activeTheme?.name ?? text.noneActive;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodySmall" color="secondary" maxFontSizeMultiplier={1.5}>
            {text.activeTheme}
          </Text>
          <Text
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? "headline" : "title"}
            numberOfLines={2}
          >
            {name}
          </Text>
        </View>
        {lastChangeAtMs !== null && (
          <IconButton
            variant="round"
            size={sizes.touchTarget}
            icon="history"
            label={text.history}
            onPress={() => router.navigate("/history")}
          />
        )}
        <HelpButton topic="home" />
      </View>
      {activeTheme && (
        <Chip
          hasChevron
          icon={currentRule ? getConditionIcon(currentRule.condition) : "rule"}
          label={currentRule ? describeRule(currentRule) : text.noRuleMatches}
          accessibilityHint={text.whyHint}
          onPress={onExplain}
          style={styles.chip}
          testID="rule-chip"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch", flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  texts: { flex: 1 },
  chip: { maxWidth: "100%" },
});
