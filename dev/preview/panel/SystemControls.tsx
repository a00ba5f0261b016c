import { type ReactNode, useState } from "react";

import type { PermissionStatus } from "../../../src/services/phone";
import type { BillingOutcome } from "../../fakeBilling";
import { getSharedPath } from "../../fakes/sharedStorage";
import { addGalleryPhotos, CAMERA_DIRECTORY } from "../samples";
import type { Session } from "../session";
import { PERMISSION_LABELS, PERMISSION_NAMES } from "../systemUi/permissionLabels";
import { ControlButton, ControlGroup, ControlSelect } from "./controls";

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: "Granted",
  denied: "Not granted",
  blocked: "Blocked",
};

const BILLING_LABELS: Record<BillingOutcome, string> = {
  succeed: "Succeeds",
  cancel: "Is cancelled",
  fail: "Fails",
  pending: "Stays pending",
  unavailable: "Finds no store",
};

export function PermissionControls({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  return (
    <ControlGroup title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <ControlSelect
          key={name}
          label={PERMISSION_LABELS[name]}
          value={phone.permissions.state.statuses[name]}
          optionLabels={STATUS_LABELS}
          onChange={(status) => session.run(() => phone.setPermission(name, status))}
        />
      ))}
    </ControlGroup>
  );
}

export function BillingControls({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const { billing } = phone;

  function clearPayment(): Promise<void> {
    billing.completePurchase();
    return phone.resumeApp();
  }

  return (
    <ControlGroup title="Play Store">
      <ControlSelect
        label="A purchase"
        value={billing.state.outcome}
        optionLabels={BILLING_LABELS}
        onChange={(outcome) => session.run(() => (billing.state.outcome = outcome))}
      />
      <div className="control-row">
        <ControlButton
          symbol="payments"
          label="Clear payment"
          isDisabled={billing.state.owned.status !== "pending"}
          onPress={() => session.run(clearPayment)}
        />
        <ControlButton
          symbol="undo"
          label="Refund"
          isDisabled={billing.state.owned.status !== "purchased"}
          onPress={() => session.run(() => billing.revoke())}
        />
      </div>
    </ControlGroup>
  );
}

export function SystemControls({ session }: { session: Session }): ReactNode {
  const { phone } = session;

  const [photoDirectory, setPhotoDirectory] = useState(CAMERA_DIRECTORY);
  const grantedDirectories = phone.sharedStorage.state.grantedTreeUris.map((uri) =>
    getSharedPath(phone.disk, uri),
  );
  const directories = [CAMERA_DIRECTORY, photoDirectory, ...grantedDirectories];

  async function takePhoto(): Promise<void> {
    await addGalleryPhotos(phone, photoDirectory, 1);
    await phone.sharedStorage.reportMediaChange();
  }

  function reboot(): Promise<void> {
    session.closeApp();
    return phone.reboot();
  }

  function reset(): void {
    if (window.confirm("Erase the app's data and the phone's files?"))
      session.run(() => session.reset());
  }

  return (
    <ControlGroup title="System">
      <ControlSelect
        label="Photos go to"
        value={photoDirectory}
        optionLabels={Object.fromEntries(directories.map((path) => [path, path]))}
        onChange={setPhotoDirectory}
      />
      <ControlButton
        symbol="photo_camera"
        label="Take a photo"
        onPress={() => session.run(takePhoto)}
      />
      <div className="control-row">
        <ControlButton
          symbol="close"
          label="Kill app"
          isDisabled={session.state.foregroundApp === null}
          onPress={() => session.run(() => session.closeApp())}
        />
        <ControlButton symbol="restart_alt" label="Reboot" onPress={() => session.run(reboot)} />
        <ControlButton symbol="delete" label="Reset" onPress={reset} />
      </div>
    </ControlGroup>
  );
}
