import { type ReactNode, useState } from "react";

import type { Session } from "../session";
import { MaterialSymbol } from "../systemUi/MaterialSymbol";
import { HomeScreen, LockScreen } from "../systemUi/PhoneScreens";
import { useSessionUpdates } from "../useSessionUpdates";
import { ClockControls } from "./ClockControls";
import { DeviceControls } from "./DeviceControls";
import { Notifications } from "./Notifications";
import { BillingControls, PermissionControls, SystemControls } from "./SystemControls";
import { WeatherControls } from "./WeatherControls";

/** Shows and controls the fake phone. `isUnfolded` matters only in a narrow window. */
export function Panel({ session }: { session: Session }): ReactNode {
  useSessionUpdates(session);
  const [isUnfolded, setIsUnfolded] = useState(false);

  return (
    <>
      <button
        type="button"
        className="panel-toggle"
        aria-label="Phone controls"
        aria-expanded={isUnfolded}
        onClick={() => setIsUnfolded(!isUnfolded)}
      >
        <MaterialSymbol name={isUnfolded ? "close" : "tune"} />
      </button>
      <aside className="panel" data-unfolded={isUnfolded}>
        <header>
          <h1>Wallvane preview</h1>
          <p>
            The real app on a simulated phone. Activate <b>Time of Day</b> in the app, then skip
            ahead and watch the wallpaper follow.
          </p>
        </header>
        <div className="panel-column">
          <div className="panel-screens">
            <figure>
              <HomeScreen session={session} />
              <figcaption>Home</figcaption>
            </figure>
            <figure>
              <LockScreen session={session} />
              <figcaption>Lock</figcaption>
            </figure>
          </div>
          <Notifications session={session} />
          <ClockControls session={session} />
          <SystemControls session={session} />
        </div>
        <div className="panel-column">
          <DeviceControls session={session} />
          <WeatherControls session={session} />
          <PermissionControls session={session} />
          <BillingControls session={session} />
        </div>
      </aside>
    </>
  );
}
