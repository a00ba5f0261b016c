import type { ReactNode } from "react";

import { weatherStateSchema, type WeatherState } from "../../../src/domain/weather";
import type { FakeConditions, WeatherOutcome } from "../../fakeConditions";
import type { Session } from "../session";
import { ControlButton, ControlGroup, ControlSelect, ControlSlider } from "./controls";

const STATE_BUTTONS: Record<WeatherState, { label: string; symbol: string }> = {
  clear: { label: "Clear", symbol: "sunny" },
  cloudy: { label: "Cloudy", symbol: "cloud" },
  rain: { label: "Rain", symbol: "rainy" },
  storm: { label: "Storm", symbol: "thunderstorm" },
  snow: { label: "Snow", symbol: "ac_unit" },
  fog: { label: "Fog", symbol: "foggy" },
};

const OUTCOME_LABELS: Record<WeatherOutcome, string> = {
  succeed: "Answers",
  timeout: "Times out",
  fail: "Is unreachable",
  error: "Returns an error",
  refuse: "Refuses",
};

export function WeatherControls({ session }: { session: Session }): ReactNode {
  const { state } = session.phone.conditions;
  const setState = (patch: Partial<FakeConditions["state"]>): void =>
    session.run(() => Object.assign(state, patch));

  return (
    <ControlGroup title="Weather">
      <div className="control-row wrapping">
        {weatherStateSchema.options.map((weatherState) => (
          <ControlButton
            key={weatherState}
            {...STATE_BUTTONS[weatherState]}
            isOn={state.weatherState === weatherState}
            onPress={() => setState({ weatherState })}
          />
        ))}
      </div>
      <ControlSlider
        label="Temperature"
        min={-20}
        max={45}
        value={state.tempC}
        valueText={`${state.tempC} °C`}
        onChange={(tempC) => setState({ tempC })}
      />
      <ControlSelect
        label="The service"
        value={state.outcome}
        optionLabels={OUTCOME_LABELS}
        onChange={(outcome) => setState({ outcome })}
      />
      <p className="control-hint">The app sees a change at its next refresh: press +1 h.</p>
    </ControlGroup>
  );
}
