import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LIVE_CATEGORY_ID } from "../../../domain/category";
import type { Rule } from "../../../domain/theme";
import type { Readings } from "../../../engine/types";
import { strings } from "../../../i18n";
import { EmptyState } from "../../../ui/EmptyState";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { WallpaperScreen } from "../../../ui/WallpaperScreen";
import { useFormat } from "../../format/useFormat";
import { HelpButton } from "../../help/HelpButton";
import type { SourceSummary } from "../../library/queries";
import { getConditionIcon } from "../../rules/conditionIcons";
import { describeRuleBriefly } from "../../rules/describeConditions";
import { useEvaluatedRulesQuery } from "../../rules/queries";
import { RulePicture } from "../../rules/RulePicture";
import { findSource } from "../../rules/sources";
import { DayScrubber } from "./DayScrubber";
import { findSelectedRule } from "./daySegments";
import { createScenario, getScenarioReadings, listConditionTypes } from "./scenario";
import { ScenarioControls } from "./ScenarioControls";

const text = strings.themes.trial;

interface ThemeTrialProps {
  name: string;
  rules: readonly Rule[];
  sources: readonly SourceSummary[];
  presentReadings: Readings;
  /** The last control, such as the Activate button. */
  footer?: ReactNode;
}

/** Shows the winning rule's picture for conditions that the user sets. It only reads. */
export function ThemeTrial({
  name,
  rules,
  sources,
  presentReadings,
  footer,
}: ThemeTrialProps): ReactElement {
  const format = useFormat();
  const [scenario, setScenario] = useState(() => createScenario(presentReadings));
  const readings = getScenarioReadings(scenario, presentReadings);
  const { data: explanations } = useEvaluatedRulesQuery({ rules, overrides: readings });
  const rule = explanations && findSelectedRule(explanations);
  const source = rule && findSource(sources, rule);
  const isSunAssumed = !presentReadings.location && listConditionTypes(rules).has("daylight");

  return (
    <WallpaperScreen
      backIcon="close"
      actions={<HelpButton topic="themeTrial" />}
      background={<RulePicture rule={rule} sources={sources} />}
      top={
        <>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {name}
          </Text>
          <View aria-live="polite" style={styles.winner}>
            {rule && source && (
              <>
                <Icon name={getConditionIcon(rule.condition)} size={18} />
                <Text
                  variant="label"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                  style={styles.winnerText}
                >
                  {strings.rules.title(describeRuleBriefly(rule, format), source.name)}
                </Text>
              </>
            )}
          </View>
        </>
      }
      bottom={
        <>
          <DayScrubber
            rules={rules}
            sources={sources}
            dayReadings={getScenarioReadings({ ...scenario, minuteOfDay: 0 }, presentReadings)}
            minuteOfDay={scenario.minuteOfDay}
            onChange={(minuteOfDay) => setScenario({ ...scenario, minuteOfDay })}
          />
          <ScenarioControls
            rules={rules}
            scenario={scenario}
            weekday={new Date(readings.nowMs).getDay()}
            onChange={(patch) => setScenario({ ...scenario, ...patch })}
          />
          {isSunAssumed && (
            <Text variant="caption" color="secondary" align="center">
              {text.assumedSun}
            </Text>
          )}
        </>
      }
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.notices}>
        {explanations && !rule && (
          <EmptyState
            icon="hide_image"
            title={text.noMatch}
            message={rules.length === 0 ? text.noRulesMessage : text.noMatchMessage}
          />
        )}
        {source?.thumbnails.length === 0 && (
          <EmptyState
            icon="add_photo_alternate"
            title={text.sourceEmpty(source.name)}
            message={
              source.sourceId === LIVE_CATEGORY_ID
                ? text.liveSourceEmptyMessage
                : text.sourceEmptyMessage
            }
          />
        )}
      </ScrollView>
    </WallpaperScreen>
  );
}

const styles = StyleSheet.create({
  winner: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  winnerText: { flexShrink: 1 },
  notices: { flexGrow: 1 },
});
