import { type ReactElement, useState } from "react";
import { common } from "../i18n/common";
import { ButtonPair } from "./ButtonPair";
import { RowGroup } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";
import type { ChooseActionOptions, ConfirmOptions, PromptTextOptions } from "./useDialogs";

interface DialogProps<Options, Result> {
  options: Options;
  onResolve: (result: Result) => void;
}

export function ConfirmSheet({
  options,
  onResolve,
}: DialogProps<ConfirmOptions, boolean>): ReactElement {
  const { title, message, confirmLabel, cancelLabel = common.cancel, isDestructive } = options;
  const cancel = (): void => onResolve(false);
  return (
    <Sheet
      title={title}
      message={message}
      onClose={cancel}
      footer={
        <ButtonPair
          secondary={{ label: cancelLabel, onPress: cancel }}
          primary={{
            label: confirmLabel,
            variant: isDestructive ? "destructive" : "primary",
            onPress: () => onResolve(true),
          }}
        />
      }
    />
  );
}

export function ActionSheet<Value>({
  options,
  onResolve,
}: DialogProps<ChooseActionOptions<Value>, Value | null>): ReactElement {
  return (
    <Sheet title={options.title} message={options.message} onClose={() => onResolve(null)}>
      <RowGroup>
        {options.actions.map(({ value, label, isSelected, isDestructive, ...rowProps }, index) => (
          <Row
            key={index}
            title={label}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityHint={rowProps.subtitle}
            color={isDestructive ? "error" : undefined}
            trailing={isSelected && <Icon name="check" color="accent" />}
            onPress={() => onResolve(value)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function findTextError(text: string, { maxLength, validate }: PromptTextOptions): string | null {
  if (text === "") return common.textRequired;
  if (maxLength !== undefined && text.length > maxLength) return common.textTooLong(maxLength);
  return validate?.(text) ?? null;
}

export function PromptSheet({
  options,
  onResolve,
}: DialogProps<PromptTextOptions, string | null>): ReactElement {
  const {
    title,
    message,
    label,
    maxLength,
    initialValue = "",
    confirmLabel = common.save,
  } = options;
  const [text, setText] = useState(initialValue);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = findTextError(text.trim(), options);
  const cancel = (): void => onResolve(null);

  function submitText(): void {
    if (error) setWasSubmitted(true);
    else onResolve(text.trim());
  }

  return (
    <Sheet title={title} message={message} isDirty={text !== initialValue} onClose={cancel}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        maxLength={maxLength}
        error={wasSubmitted ? error : null}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonPair
        secondary={{ label: common.cancel, onPress: cancel }}
        primary={{ label: confirmLabel, onPress: submitText }}
      />
    </Sheet>
  );
}
