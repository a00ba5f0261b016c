import type { ReactElement } from "react";

import { strings } from "../../../i18n";
import { Slider, type SliderProps } from "../../../ui/Slider";
import { useFormat } from "../../format/useFormat";

type ReadingSliderProps = Pick<SliderProps, "label" | "value" | "variant" | "icon" | "style"> & {
  onValueChange: (value: number) => void;
};

const TEMPERATURE_SCALES = {
  C: { minimum: -20, maximum: 45, toCelsius: (value: number) => value, fromCelsius: Math.round },
  F: {
    minimum: -5,
    maximum: 115,
    toCelsius: (value: number) => Number((((value - 32) * 5) / 9).toFixed(2)),
    fromCelsius: (tempC: number) => Math.round((tempC * 9) / 5 + 32),
  },
};

/** `value` is in °C, and the slider moves in whole degrees of the chosen unit. */
export function TemperatureSlider({
  value,
  onValueChange,
  ...sliderProps
}: ReadingSliderProps): ReactElement {
  const { unit, formatTemperature } = useFormat();
  const { minimum, maximum, toCelsius, fromCelsius } = TEMPERATURE_SCALES[unit];
  return (
    <Slider
      value={fromCelsius(value)}
      minimumValue={minimum}
      maximumValue={maximum}
      step={1}
      formatValue={(degrees) => formatTemperature(toCelsius(degrees))}
      onValueChange={(degrees) => onValueChange(toCelsius(degrees))}
      {...sliderProps}
    />
  );
}

/** Roughly logarithmic, as perceived brightness is. */
const LUX_STEPS = [2, 5, 10, 20, 30, 50, 75, 100, 200, 300, 500, 1000, 2000, 5000, 10_000];

export function LuxSlider({
  value,
  onValueChange,
  ...sliderProps
}: ReadingSliderProps): ReactElement {
  const maxIndex = LUX_STEPS.length - 1;
  const index = Math.min(maxIndex, LUX_STEPS.filter((lux) => lux < value).length);
  const getLux = (stepIndex: number): number => LUX_STEPS[stepIndex] ?? value;
  return (
    <Slider
      value={index}
      minimumValue={0}
      maximumValue={maxIndex}
      step={1}
      formatValue={(stepIndex) =>
        strings.conditions.lux(stepIndex === index ? value : getLux(stepIndex))
      }
      onValueChange={(stepIndex) => onValueChange(getLux(stepIndex))}
      {...sliderProps}
    />
  );
}

export function BatterySlider(props: ReadingSliderProps): ReactElement {
  return (
    <Slider
      minimumValue={1}
      maximumValue={100}
      step={1}
      formatValue={strings.conditions.percent}
      {...props}
    />
  );
}

export function AccelerationSlider({ onValueChange, ...props }: ReadingSliderProps): ReactElement {
  return (
    <Slider
      minimumValue={1.2}
      maximumValue={4}
      step={0.1}
      formatValue={strings.conditions.acceleration}
      onValueChange={(g) => onValueChange(Number(g.toFixed(1)))}
      {...props}
    />
  );
}
