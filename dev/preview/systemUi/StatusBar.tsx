import { format } from "date-fns/format";
import type { ReactNode } from "react";

import type { FakePhone } from "../../fakePhone";
import { MaterialSymbol } from "./MaterialSymbol";

/** expo-status-bar does nothing in a browser, so the color follows the background below the bar. */
function isBackgroundLight(): boolean {
  const opaqueColor = document
    .elementsFromPoint(window.innerWidth / 2, 1)
    .map((element) => /^rgb\((\d+)/.exec(getComputedStyle(element).backgroundColor))
    .find(Boolean);
  return Number(opaqueColor?.[1]) > 128;
}

export function StatusBar({ phone }: { phone: FakePhone }): ReactNode {
  const { batteryPercent, isCharging, isOnline } = phone.device;
  return (
    <div
      className="system-bars"
      data-background={isBackgroundLight() ? "light" : "dark"}
      aria-hidden
    >
      <div className="status-bar">
        <span className="status-time" data-time={format(phone.getTime(), "HH:mm")} />
        {isCharging && <MaterialSymbol name="bolt" />}
        <MaterialSymbol name={isOnline ? "wifi" : "wifi_off"} />
        <span className="status-battery" style={{ backgroundSize: `100% ${batteryPercent}%` }} />
      </div>
      <div className="gesture-handle" />
    </div>
  );
}
