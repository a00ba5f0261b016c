import type { ReactNode } from "react";

import type { Session } from "../session";
import { useSessionUpdates } from "../useSessionUpdates";
import { FilePicker } from "./FilePicker";
import { HomeScreen, LockScreen, Wallpaper } from "./PhoneScreens";
import { StatusBar } from "./StatusBar";
import { PermissionDialog, SettingsDialog, ShareDialog } from "./systemDialogs";

function LivePicker({ session, component }: { session: Session; component: string }): ReactNode {
  const { phone } = session;
  const closePicker = (isConfirmed: boolean): void =>
    session.run(() => phone.live.closePicker(isConfirmed));
  return (
    <div className="phone-screen" role="dialog" aria-label="Live wallpaper picker">
      <Wallpaper phone={phone} content={{ kind: "live", component }} />
      <p className="home-date">Preview</p>
      <div className="live-picker-actions">
        <button type="button" onClick={() => closePicker(false)}>
          Cancel
        </button>
        <button type="button" onClick={() => closePicker(true)}>
          Set wallpaper
        </button>
      </div>
    </div>
  );
}

/** Returns the system screen that covers the app, if any. */
function renderCoveringScreen(session: Session): ReactNode {
  const { phone } = session;
  const { pickerComponent } = phone.live.state;
  if (!phone.device.isScreenOn) {
    return (
      <button
        type="button"
        className="screen-off"
        onClick={() => session.run(() => phone.turnScreenOn())}
      >
        The screen is off. Tap to wake.
      </button>
    );
  }
  if (phone.device.isLocked) return <LockScreen session={session} />;
  if (pickerComponent) return <LivePicker session={session} component={pickerComponent} />;
  return session.state.foregroundApp ? null : <HomeScreen session={session} />;
}

function SystemWindows({ session }: { session: Session }): ReactNode {
  const { permissionRequest, pickerRequest } = session.state;
  const coveringScreen = renderCoveringScreen(session);
  return (
    <>
      {coveringScreen && <div className="covering-screen">{coveringScreen}</div>}
      {pickerRequest && <FilePicker session={session} request={pickerRequest} />}
      {permissionRequest && <PermissionDialog session={session} request={permissionRequest} />}
      <SettingsDialog session={session} />
      <ShareDialog session={session} />
    </>
  );
}

/** What Android draws above an app. A script controls the phone directly, so it gets only the bars. */
export function SystemUi({ session }: { session: Session }): ReactNode {
  useSessionUpdates(session);
  return (
    <>
      {!window.scriptedOptions && <SystemWindows session={session} />}
      {session.phone.device.isScreenOn && <StatusBar phone={session.phone} />}
    </>
  );
}
