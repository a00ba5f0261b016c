import { type ReactElement, useState } from "react";

import type { ConditionParams } from "../../../domain/condition";
import { parseTimeOfDay } from "../../../domain/time";
import { strings } from "../../../i18n";
import { useUiComponents } from "../../../ui/useUiComponents";
import { useFormat } from "../../format/useFormat";
import { MINUTES_PER_DAY } from "../dayPart";
import { ControlPanel } from "./ControlPanel";
import { type RangeEnd, RangeFields } from "./RangeFields";

const TICK_TIMES = ["00:00", "06:00", "12:00", "18:00"];

interface TimeWindowControlProps {
  params: ConditionParams<"time">;
  onChange: (params: ConditionParams<"time">) => void;
}

export function TimeWindowControl({ params, onChange }: TimeWindowControlProps): ReactElement {
  const { TimePicker } = useUiComponents();
  const { formatTimeOfDay, locale } = useFormat();
  const [editedEnd, setEditedEnd] = useState<RangeEnd | null>(null);
  const isOvernight = params.to < params.from && params.to !== "00:00";
  const describeEnd = (time: string) => ({
    value: formatTimeOfDay(time),
    position: parseTimeOfDay(time) / MINUTES_PER_DAY,
  });

  return (
    <>
      <ControlPanel hint={isOvernight ? strings.rules.controls.overnightHint : undefined}>
        <RangeFields
          ends={{ from: describeEnd(params.from), to: describeEnd(params.to) }}
          tickLabels={TICK_TIMES.map((time) => formatTimeOfDay(time))}
          onPress={setEditedEnd}
        />
      </ControlPanel>
      {editedEnd && (
        <TimePicker
          value={params[editedEnd]}
          is24Hour={locale.is24Hour}
          onConfirm={(time) => {
            setEditedEnd(null);
            onChange({ ...params, [editedEnd]: time });
          }}
          onDismiss={() => setEditedEnd(null)}
        />
      )}
    </>
  );
}
