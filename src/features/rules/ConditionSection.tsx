import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Condition } from "../../domain/condition";
import type { Readings } from "../../engine/types";
import { strings } from "../../i18n";
import { RowGroup } from "../../ui/Card";
import { Chip, ChipGroup } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import { ConditionAvailabilityBanner } from "./ConditionAvailabilityBanner";
import { CONDITION_TYPE_ICONS } from "./conditionIcons";
import { ConditionControl } from "./controls/ConditionControl";
import { ControlPanel } from "./controls/ControlPanel";
import { describeReading } from "./describeReadings";
import { DEFAULT_CONDITIONS, findConditionError } from "./ruleDraft";

const text = strings.rules;

interface ConditionSectionProps {
  title: string;
  condition: Condition;
  readings: Readings | undefined;
  /** Shows the condition types in place of the control. */
  isChoosingType: boolean;
  onChoosingTypeChange: (isChoosingType: boolean) => void;
  onChange: (condition: Condition) => void;
  /** Given only if the rule has other conditions. */
  onRemove?: () => void;
}

export function ConditionSection({
  title,
  condition,
  readings,
  isChoosingType,
  onChoosingTypeChange,
  onChange,
  onRemove,
}: ConditionSectionProps): ReactElement {
  const format = useFormat();
  const { type } = condition;
  const typeName = strings.conditions.types[type];
  const reading = readings && describeReading(type, readings, format);
  const hint = type === "always" ? text.alwaysHint : undefined;
  const subtitle = reading ? text.reading(reading) : hint;
  const error = findConditionError(condition);
  // "Always" adds nothing beside another condition.
  const options = Object.values(DEFAULT_CONDITIONS).filter(
    (option) => option.type !== "always" || !onRemove,
  );

  return (
    <Section title={title}>
      <RowGroup>
        <Row
          icon={CONDITION_TYPE_ICONS[type]}
          title={typeName}
          subtitle={subtitle}
          aria-label={text.conditionType(typeName)}
          aria-expanded={isChoosingType}
          accessibilityHint={subtitle}
          trailing={
            <Icon name={isChoosingType ? "unfold_less" : "unfold_more"} color="secondary" />
          }
          action={
            onRemove && (
              <IconButton
                icon="close"
                color="secondary"
                label={text.removeCondition(typeName)}
                onPress={onRemove}
              />
            )
          }
          onPress={() => onChoosingTypeChange(!isChoosingType)}
        />
        {isChoosingType && (
          <ControlPanel>
            <ChipGroup>
              {options.map((option) => (
                <Chip
                  key={option.type}
                  role="radio"
                  icon={CONDITION_TYPE_ICONS[option.type]}
                  label={strings.conditions.types[option.type]}
                  isSelected={option.type === type}
                  onPress={() => {
                    if (option.type !== type) onChange(option);
                    onChoosingTypeChange(false);
                  }}
                  style={styles.chip}
                />
              ))}
            </ChipGroup>
          </ControlPanel>
        )}
        {!isChoosingType && type !== "always" && (
          <ConditionControl key={type} condition={condition} onChange={onChange} />
        )}
      </RowGroup>
      {error !== null && (
        <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      )}
      {!isChoosingType && (
        <ConditionAvailabilityBanner
          type={type}
          onReplace={onChange}
          onChooseType={() => onChoosingTypeChange(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: "47%" },
  error: { paddingHorizontal: spacing.lg },
});
