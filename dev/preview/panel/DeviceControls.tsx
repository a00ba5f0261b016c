import type { ReactNode } from "react";

import { setFrameColorScheme } from "../frameHost";
import type { Session } from "../session";
import { ControlButton, ControlGroup, ControlSlider } from "./controls";

/** The light slider is logarithmic. */
const LIGHT_STEPS_PER_DECADE = 10;

export function DeviceControls({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const { device } = phone;
  return (
    <ControlGroup title="Phone">
      <div className="control-row">
        <ControlButton
          symbol="power_settings_new"
          label="Screen"
          isOn={device.isScreenOn}
          onPress={() =>
            session.run(() => (device.isScreenOn ? phone.turnScreenOff() : phone.turnScreenOn()))
          }
        />
        <ControlButton
          symbol="lock_open"
          label="Unlock"
          onPress={() => session.run(() => session.unlock())}
        />
        <ControlButton
          symbol="vibration"
          label="Shake"
          onPress={() => session.run(() => phone.shake())}
        />
      </div>
      <div className="control-row">
        <ControlButton
          symbol="bolt"
          label="Charging"
          isOn={device.isCharging}
          onPress={() => session.run(() => phone.setCharging(!device.isCharging))}
        />
        <ControlButton
          symbol="dark_mode"
          label="Dark"
          isOn={device.isDarkMode}
          onPress={() => setFrameColorScheme(device.isDarkMode ? "light" : "dark")}
        />
        <ControlButton
          symbol="wifi"
          label="Online"
          isOn={device.isOnline}
          onPress={() => session.run(() => (device.isOnline = !device.isOnline))}
        />
      </div>
      <ControlSlider
        label="Battery"
        min={1}
        max={100}
        value={device.batteryPercent}
        valueText={`${device.batteryPercent}%`}
        onChange={(percent) => session.run(() => phone.setBatteryPercent(percent))}
      />
      <ControlSlider
        label="Light"
        min={0}
        max={4 * LIGHT_STEPS_PER_DECADE}
        value={Math.round(Math.log10(device.lux) * LIGHT_STEPS_PER_DECADE)}
        valueText={`${Math.round(device.lux)} lux`}
        onChange={(step) =>
          session.run(() => phone.setLight(10 ** (step / LIGHT_STEPS_PER_DECADE)))
        }
      />
    </ControlGroup>
  );
}
