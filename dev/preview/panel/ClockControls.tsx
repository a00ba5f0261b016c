import { format } from "date-fns/format";
import type { ReactNode } from "react";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/domain/time";
import type { Session } from "../session";
import { ControlButton, ControlGroup } from "./controls";

const STEPS = [
  { label: "+15 min", durationMs: 15 * MINUTE_MS },
  { label: "+1 h", durationMs: HOUR_MS },
  { label: "+6 h", durationMs: 6 * HOUR_MS },
  { label: "+1 day", durationMs: DAY_MS },
];

export function ClockControls({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const { wakingAtMs, nonWakingAtMs } = phone.alarms.state;
  const nextAlarmAtMs = Math.min(
    ...[wakingAtMs, nonWakingAtMs]
      .filter((atMs) => atMs !== null)
      .filter((atMs) => atMs > phone.getTime()),
  );
  const hasAlarm = Number.isFinite(nextAlarmAtMs);

  function setClock(value: string): void {
    const timeMs = new Date(value).getTime();
    if (Number.isNaN(timeMs)) return;
    phone.setTime(timeMs);
    session.run(() => phone.sendEvent({ type: "clockChanged" }));
  }

  return (
    <ControlGroup title="Clock">
      <input
        type="datetime-local"
        className="clock-input"
        aria-label="Date and time"
        value={format(phone.getTime(), "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => setClock(target.value)}
      />
      <div className="control-row">
        {STEPS.map(({ label, durationMs }) => (
          <ControlButton
            key={label}
            label={label}
            onPress={() => session.run(() => phone.advanceBy(durationMs))}
          />
        ))}
      </div>
      <ControlButton
        isPrimary
        symbol="fast_forward"
        label={
          hasAlarm
            ? `Skip to the next alarm, ${format(nextAlarmAtMs, "EEE HH:mm")}`
            : "No alarm is set"
        }
        isDisabled={!hasAlarm}
        onPress={() => session.run(() => phone.advanceTo(nextAlarmAtMs))}
      />
    </ControlGroup>
  );
}
