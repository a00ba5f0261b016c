import type { ReactElement } from "react";

import { type AnnualDate, type ConditionParams, getMaxDayOfMonth } from "../../../domain/condition";
import { strings } from "../../../i18n";
import { Chip, ChipGroup } from "../../../ui/Chip";
import { useAction } from "../../../ui/useAction";
import { useDialogs } from "../../../ui/useDialogs";
import { AnnualDateSheet } from "../AnnualDateSheet";
import { isSameAnnualDate } from "../calendar";
import { ControlPanel } from "./ControlPanel";
import { PickerField, RangeFields } from "./RangeFields";

const text = strings.rules.controls;

const HOLIDAYS = [
  { label: text.christmas, date: { day: 25, month: 12 } },
  { label: text.newYear, date: { day: 1, month: 1 } },
  { label: text.halloween, date: { day: 31, month: 10 } },
];

function useEditDate(): (
  title: string,
  initialDate: AnnualDate,
  onChange: (date: AnnualDate) => void,
) => void {
  const { openDialog } = useDialogs();
  return useAction(
    async (title: string, initialDate: AnnualDate, onChange: (date: AnnualDate) => void) => {
      const date = await openDialog<AnnualDate | null>((onResolve) => (
        <AnnualDateSheet title={title} initialDate={initialDate} onResolve={onResolve} />
      ));
      if (date) onChange(date);
    },
    strings.rules.openFailed,
  ).run;
}

interface DateControlProps<Params> {
  params: Params;
  onChange: (params: Params) => void;
}

export function EventControl({ params, onChange }: DateControlProps<AnnualDate>): ReactElement {
  const editDate = useEditDate();
  return (
    <ControlPanel>
      <PickerField
        label={text.everyYearOn}
        value={strings.conditions.date(params)}
        onPress={() => editDate(text.date, params, onChange)}
      />
      <ChipGroup>
        {HOLIDAYS.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameAnnualDate(date, params)}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
    </ControlPanel>
  );
}

/** The share of the year that has passed when `day` ends, with months of equal width. */
function getYearPosition({ day, month }: AnnualDate): number {
  return (month - 1 + day / getMaxDayOfMonth(month)) / 12;
}

export function DateRangeControl({
  params,
  onChange,
}: DateControlProps<ConditionParams<"dateRange">>): ReactElement {
  const editDate = useEditDate();
  const { from, to } = params;
  const { shortDate, shortMonth } = strings.conditions;
  const isWrapping = getYearPosition(to) < getYearPosition(from);
  return (
    <ControlPanel hint={isWrapping ? text.newYearHint : undefined}>
      <RangeFields
        ends={{
          from: {
            value: shortDate(from),
            position: getYearPosition({ ...from, day: from.day - 1 }),
          },
          to: { value: shortDate(to), position: getYearPosition(to) },
        }}
        tickLabels={[1, 4, 7, 10].map(shortMonth)}
        onPress={(end) =>
          editDate(end === "from" ? text.firstDay : text.lastDay, params[end], (date) =>
            onChange({ ...params, [end]: date }),
          )
        }
      />
    </ControlPanel>
  );
}
