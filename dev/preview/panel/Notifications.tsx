import type { ReactNode } from "react";

import type { NotificationText } from "../../../src/services/wallpapers";
import type { Session } from "../session";
import { ControlButton } from "./controls";

function Notification({
  text,
  children,
}: {
  text: NotificationText;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="notification">
      <img src="/vendor/icon.png" alt="" />
      <div>
        <strong>{text.title}</strong>
        <p>{text.body}</p>
        <div className="control-row">{children}</div>
      </div>
    </div>
  );
}

export function Notifications({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const pickerText = phone.live.state.notification;
  const serviceText =
    phone.permissions.isGranted("notifications") && phone.triggerService.state.config?.notification;
  return (
    <>
      {pickerText && (
        <Notification text={pickerText}>
          <ControlButton
            label="Open"
            onPress={() => session.run(() => phone.live.tapNotification())}
          />
        </Notification>
      )}
      {serviceText && (
        <Notification text={serviceText}>
          <ControlButton
            label={serviceText.nextLabel}
            onPress={() => session.run(() => phone.sendEvent({ type: "next" }))}
          />
          <ControlButton
            label={serviceText.pauseLabel}
            onPress={() => session.run(() => phone.sendEvent({ type: "pause" }))}
          />
        </Notification>
      )}
    </>
  );
}
