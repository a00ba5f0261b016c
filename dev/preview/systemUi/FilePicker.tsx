import { type ReactNode, useState } from "react";

import type { PickerKind } from "../../fakes/pickers";
import type { PickerRequest, Session } from "../session";
import { MaterialSymbol } from "./MaterialSymbol";
import { createAnswer, importFiles, listChoices } from "./pickerChoices";
import { SystemDialog } from "./SystemDialog";

const PICKERS: Record<PickerKind, { title: string; symbol: string; inputProps: object }> = {
  photos: { title: "Select photos", symbol: "image", inputProps: { multiple: true } },
  video: { title: "Select a video", symbol: "movie", inputProps: { accept: "video/*" } },
  document: { title: "Select a file", symbol: "description", inputProps: {} },
  directory: { title: "Select a folder", symbol: "folder", inputProps: { webkitdirectory: "" } },
};

export function FilePicker({
  session,
  request,
}: {
  session: Session;
  request: PickerRequest;
}): ReactNode {
  const { phone } = session;
  const { kind } = request;
  const { title, symbol, inputProps } = PICKERS[kind];
  const [choices] = useState(() => listChoices(phone, kind));
  const [selectedPaths, setSelectedPaths] = useState<string[]>([]);

  function submit(paths: string[] | Promise<string[]>): void {
    session.run(async () => request.respond(await createAnswer(phone, kind, await paths)));
  }

  function togglePath(path: string): void {
    setSelectedPaths((paths) =>
      paths.includes(path) ? paths.filter((other) => other !== path) : [...paths, path],
    );
  }

  const cancelAction = { label: "Cancel", onPress: () => submit([]) };
  const addAction = {
    label: "Add",
    onPress: () => submit(selectedPaths),
    isDisabled: selectedPaths.length === 0,
  };

  return (
    <SystemDialog
      title={title}
      onCancel={cancelAction.onPress}
      actions={kind === "photos" ? [cancelAction, addAction] : [cancelAction]}
    >
      <div className={kind === "photos" ? "picker-choices picker-grid" : "picker-choices"}>
        {choices.map((path) =>
          kind === "photos" ? (
            <button
              key={path}
              type="button"
              aria-pressed={selectedPaths.includes(path)}
              onClick={() => togglePath(path)}
            >
              <img src={phone.sharedStorage.getFileUri(path)} alt={path} loading="lazy" />
            </button>
          ) : (
            <button key={path} type="button" className="system-row" onClick={() => submit([path])}>
              <MaterialSymbol name={symbol} />
              {path}
            </button>
          ),
        )}
      </div>
      <label className="system-row">
        <MaterialSymbol name="computer" />
        From this computer
        <input
          type="file"
          className="visually-hidden"
          onChange={({ target }) => submit(importFiles(phone, kind, [...(target.files ?? [])]))}
          {...inputProps}
        />
      </label>
    </SystemDialog>
  );
}
