import type { ReactElement } from "react";

import { MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from "../../domain/limits";
import { type Rule, type Trigger, triggerSchema } from "../../domain/theme";
import { strings } from "../../i18n";
import { RowGroup } from "../../ui/Card";
import { Chip, ChipGroup } from "../../ui/Chip";
import { Section } from "../../ui/Section";
import { SwitchRow } from "../../ui/Switch";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { ControlPanel, controlStyles } from "./controls/ControlPanel";
import { describeDuration, describeInterval } from "./intervals";
import { IntervalSheet } from "./IntervalSheet";
import { useSensorAvailabilityQuery } from "./queries";
import { toggleOption } from "./ruleDraft";

const text = strings.rules;

const INTERVAL_PRESETS_MIN = [MIN_INTERVAL_MIN, 30, 60, 180, 360, 720, 1440, MAX_INTERVAL_MIN];

interface TriggerSectionProps {
  rule: Rule;
  onChange: (rule: Rule) => void;
}

export function TriggerSection({ rule, onChange }: TriggerSectionProps): ReactElement {
  const { openDialog } = useDialogs();
  const { data: sensors } = useSensorAvailabilityQuery();
  const isShakeUnavailable = sensors?.accelerometer === false;

  const chooseCustomInterval = useAction(async () => {
    const intervalMin = await openDialog<number | null>((onResolve) => (
      <IntervalSheet intervalMin={rule.intervalMin} onResolve={onResolve} />
    ));
    if (intervalMin !== null) onChange({ ...rule, intervalMin });
  }, text.openFailed);

  const getSwitchProps = (trigger: Trigger) => ({
    value: rule.triggers.includes(trigger),
    onValueChange: () =>
      onChange({ ...rule, triggers: toggleOption(triggerSchema.options, rule.triggers, trigger) }),
  });

  return (
    <Section title={text.change} note={text.triggers.note}>
      <RowGroup>
        <SwitchRow icon="lock_open" title={text.triggers.unlock} {...getSwitchProps("unlock")} />
        <SwitchRow
          icon="vibration"
          title={text.triggers.shake}
          subtitle={isShakeUnavailable ? text.unavailable.shake : undefined}
          isDisabled={isShakeUnavailable && !rule.triggers.includes("shake")}
          {...getSwitchProps("shake")}
        />
        <SwitchRow
          icon="timer"
          title={describeInterval(rule.intervalMin)}
          {...getSwitchProps("interval")}
        />
        {rule.triggers.includes("interval") && (
          <ControlPanel>
            <ChipGroup>
              {INTERVAL_PRESETS_MIN.map((intervalMin) => (
                <Chip
                  key={intervalMin}
                  role="radio"
                  label={describeDuration(intervalMin)}
                  isSelected={intervalMin === rule.intervalMin}
                  onPress={() => onChange({ ...rule, intervalMin })}
                  style={controlStyles.gridChip}
                />
              ))}
              <Chip
                icon="edit"
                label={text.interval.custom}
                isSelected={!INTERVAL_PRESETS_MIN.includes(rule.intervalMin)}
                onPress={chooseCustomInterval.run}
                style={controlStyles.gridChip}
              />
            </ChipGroup>
          </ControlPanel>
        )}
      </RowGroup>
    </Section>
  );
}
