import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { type AnnualDate, getMaxDayOfMonth } from "../../domain/condition";
import { strings } from "../../i18n";
import { Button, type ButtonProps } from "../../ui/Button";
import { ButtonRow } from "../../ui/ButtonRow";
import { Card } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { spacing } from "../../ui/tokens";
import { OptionGrid } from "./controls/OptionGrid";

const text = strings.rules.controls;

function listIntegers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

interface AnnualDateSheetProps {
  title: string;
  message?: string;
  initialDate: AnnualDate;
  secondaryAction?: ButtonProps;
  /** Receives null when the sheet is dismissed. */
  onResolve: (date: AnnualDate | null) => void;
}

/** Chooses a day and a month, with no year. It offers only dates that exist. */
export function AnnualDateSheet({
  title,
  message,
  initialDate,
  secondaryAction,
  onResolve,
}: AnnualDateSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const isLeapDay = date.month === 2 && date.day === 29;
  return (
    <Sheet
      title={title}
      message={message}
      onClose={() => onResolve(null)}
      footer={
        <ButtonRow>
          {secondaryAction && <Button variant="tonal" {...secondaryAction} />}
          <Button
            label={text.useDate(strings.conditions.date(date))}
            onPress={() => onResolve(date)}
            style={styles.confirmButton}
          />
        </ButtonRow>
      }
    >
      <Section note={isLeapDay ? text.leapDayHint : undefined}>
        <Card role="radiogroup" aria-label={text.month} style={styles.card}>
          <OptionGrid
            role="radio"
            options={listIntegers(12)}
            selection={[date.month]}
            maxColumnCount={6}
            getLabel={strings.conditions.shortMonth}
            getAccessibilityLabel={strings.conditions.month}
            onPress={(month) =>
              setDate({ month, day: Math.min(date.day, getMaxDayOfMonth(month)) })
            }
          />
        </Card>
        <Card role="radiogroup" aria-label={text.dayOfMonth} style={styles.card}>
          <OptionGrid
            role="radio"
            options={listIntegers(getMaxDayOfMonth(date.month))}
            selection={[date.day]}
            maxColumnCount={7}
            getLabel={String}
            getAccessibilityLabel={(day) => strings.conditions.date({ ...date, day })}
            onPress={(day) => setDate({ ...date, day })}
          />
        </Card>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  confirmButton: { flexGrow: 1 },
});
