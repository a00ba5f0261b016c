import type { ReactNode } from "react";

import type { PermissionStatus } from "../../../src/services/phone";
import type { SharedFile } from "../../fakes/pickers";
import { createBlob } from "../browser/fileCache";
import type { PermissionRequest, Session } from "../session";
import { PERMISSION_LABELS, PERMISSION_NAMES } from "./permissionLabels";
import { SystemDialog } from "./SystemDialog";

export function PermissionDialog(props: {
  session: Session;
  request: PermissionRequest;
}): ReactNode {
  const respond = (status: PermissionStatus): void =>
    props.session.run(() => props.request.respond(status));
  return (
    <SystemDialog
      title={`Allow Wallvane to use ${PERMISSION_LABELS[props.request.name].toLowerCase()}?`}
      onCancel={() => respond("denied")}
      actions={[
        { label: "Don't allow", onPress: () => respond("denied") },
        { label: "Allow", onPress: () => respond("granted") },
      ]}
    />
  );
}

export function SettingsDialog({ session }: { session: Session }): ReactNode {
  const { phone } = session;
  const { openedSettingsPages, statuses } = phone.permissions.state;
  const [page] = openedSettingsPages;
  if (!page) return null;

  function returnToApp(): void {
    openedSettingsPages.shift();
    session.run(() => phone.resumeApp());
  }

  return (
    <SystemDialog
      title="Android settings"
      onCancel={returnToApp}
      actions={[{ label: "Back to Wallvane", onPress: returnToApp }]}
    >
      {(page === "appInfo" ? PERMISSION_NAMES : [page]).map((name) => (
        <label key={name} className="system-row">
          {PERMISSION_LABELS[name]}
          <input
            type="checkbox"
            checked={statuses[name] === "granted"}
            onChange={({ target }) =>
              session.run(() => (statuses[name] = target.checked ? "granted" : "denied"))
            }
          />
        </label>
      ))}
    </SystemDialog>
  );
}

function downloadFile({ name, bytes }: SharedFile): void {
  const href = URL.createObjectURL(createBlob(bytes));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function ShareDialog({ session }: { session: Session }): ReactNode {
  const { pickers, sharedStorage } = session.phone;
  const [file] = pickers.sharedFiles;
  if (!file) return null;

  const closeAfter = (action?: () => void) => (): void =>
    session.run(() => {
      action?.();
      pickers.sharedFiles.shift();
    });

  return (
    <SystemDialog
      title={`Share ${file.name}`}
      onCancel={closeAfter()}
      actions={[{ label: "Cancel", onPress: closeAfter() }]}
    >
      <button
        type="button"
        className="system-row"
        onClick={closeAfter(() => sharedStorage.addFile(`Download/${file.name}`, file.bytes))}
      >
        Save to the phone's Download folder
      </button>
      <button type="button" className="system-row" onClick={closeAfter(() => downloadFile(file))}>
        Save to this computer
      </button>
    </SystemDialog>
  );
}
