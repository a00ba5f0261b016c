import { format } from "date-fns/format";
import type { ReactNode } from "react";

import type { FakePhone } from "../../fakePhone";
import type { ShownContent } from "../../fakes/systemWallpaper";
import { HUE_STEP_DEGREES } from "../liveThumbnails";
import type { Session } from "../session";
import { MaterialSymbol } from "./MaterialSymbol";

const DOCK_SYMBOLS = ["call", "chat_bubble", "photo_camera"];

export function Wallpaper({
  phone,
  content,
}: {
  phone: FakePhone;
  content: ShownContent;
}): ReactNode {
  if (content.kind === "factory") return <div className="wallpaper factory-wallpaper" />;
  if (content.kind === "image") return <img className="wallpaper" src={content.uri} alt="" />;

  const { installed, ownContent } = phone.live.state;
  const installedIndex = installed.findIndex(({ component }) => component === content.component);
  if (installedIndex >= 0 || !ownContent) {
    const filter = `hue-rotate(${installedIndex * HUE_STEP_DEGREES}deg)`;
    return <div className="wallpaper live-wallpaper" style={{ filter }} />;
  }
  if (ownContent.kind === "static")
    return <img className="wallpaper" src={ownContent.uri} alt="" />;
  const objectFit = ownContent.scale === "fill" ? "cover" : "contain";
  return (
    <video className="wallpaper" style={{ objectFit }} src={ownContent.uri} autoPlay loop muted />
  );
}

export function HomeScreen({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  return (
    <div className="phone-screen" role="group" aria-label="Home screen">
      <Wallpaper phone={phone} content={phone.wallpaper.state.home} />
      <p className="home-date">{format(phone.getTime(), "EEE, d MMM")}</p>
      <div className="dock">
        {DOCK_SYMBOLS.map((name) => (
          <span key={name} className="dock-icon">
            <MaterialSymbol name={name} />
          </span>
        ))}
        <button
          type="button"
          className="dock-icon"
          aria-label="Open Wallvane"
          disabled={session.state.foregroundApp !== null}
          onClick={() => session.run(() => session.openApp())}
        >
          <img src="/vendor/icon.png" alt="" />
        </button>
      </div>
    </div>
  );
}

export function LockScreen({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const { home, lock } = phone.wallpaper.state;
  return (
    <div className="phone-screen" role="group" aria-label="Lock screen">
      <Wallpaper phone={phone} content={lock ?? home} />
      <p className="lock-time">{format(phone.getTime(), "HH:mm")}</p>
      <p className="lock-date">{format(phone.getTime(), "EEEE, d MMMM")}</p>
      <button
        type="button"
        className="lock-button"
        aria-label="Unlock with a fingerprint"
        onClick={() => session.run(() => session.unlock())}
      >
        <MaterialSymbol name="fingerprint" />
      </button>
    </div>
  );
}
