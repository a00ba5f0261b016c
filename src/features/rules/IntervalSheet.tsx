import { type ReactElement, useState } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { Button } from "../../ui/Button";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { INTERVAL_UNITS, parseInterval, splitInterval } from "./intervals";

const text = strings.rules.interval;

interface IntervalSheetProps {
  intervalMin: number;
  /** Receives null when the sheet is dismissed. */
  onResolve: (intervalMin: number | null) => void;
}

export function IntervalSheet({ intervalMin, onResolve }: IntervalSheetProps): ReactElement {
  const initialInterval = splitInterval(intervalMin);
  const [amountText, setAmountText] = useState(String(initialInterval.count));
  const [unit, setUnit] = useState(initialInterval.unit);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = parseInterval(amountText, unit);

  function submitInterval(): void {
    if ("error" in result) setWasSubmitted(true);
    else onResolve(result.intervalMin);
  }

  return (
    <Sheet title={text.customTitle} onClose={() => onResolve(null)}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={text.amount}
        value={amountText}
        inputMode="decimal"
        error={wasSubmitted && "error" in result ? result.error : null}
        submitBehavior="submit"
        onChangeText={setAmountText}
        onSubmitEditing={submitInterval}
      />
      <SegmentedControl
        label={text.unit}
        options={INTERVAL_UNITS.map((value) => ({ value, label: text.unitOptions[value] }))}
        value={unit}
        onValueChange={setUnit}
      />
      <Button label={common.ok} onPress={submitInterval} />
    </Sheet>
  );
}
