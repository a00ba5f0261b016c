import type { ReactNode } from "react";

import { MaterialSymbol } from "../systemUi/MaterialSymbol";

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section className="control-group" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export interface ControlButtonProps {
  label: string;
  symbol?: string;
  /** Makes it a toggle. */
  isOn?: boolean;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ControlButton({
  label,
  symbol,
  isOn,
  isPrimary,
  isDisabled,
  onPress,
}: ControlButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={isPrimary ? "control-button primary" : "control-button"}
      aria-pressed={isOn}
      disabled={isDisabled}
      onClick={onPress}
    >
      {symbol && <MaterialSymbol name={symbol} />}
      {label}
    </button>
  );
}

export interface ControlSliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function ControlSlider({
  label,
  valueText,
  onChange,
  ...range
}: ControlSliderProps): ReactNode {
  return (
    <label className="control-field">
      <span>{label}</span>
      <input
        type="range"
        aria-valuetext={valueText}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        {...range}
      />
      <span className="control-value">{valueText}</span>
    </label>
  );
}

export interface ControlSelectProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function ControlSelect<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: ControlSelectProps<Value>): ReactNode {
  return (
    <label className="control-field">
      <span>{label}</span>
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
