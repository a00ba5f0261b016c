import type { ReactNode } from "react";

export interface SystemDialogProps {
  title: string;
  onCancel: () => void;
  actions: { label: string; onPress: () => void; isDisabled?: boolean }[];
  children?: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A dialog of the fake system. The browser's top layer keeps it above the app's sheets. */
export function SystemDialog({ title, onCancel, actions, children }: SystemDialogProps): ReactNode {
  return (
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-label={title}
      data-vaul-no-drag
      onCancel={(event) => {
        // A file input fires a bubbling "cancel" too.
        if (event.target === event.currentTarget) onCancel();
      }}
    >
      <h2>{title}</h2>
      {children}
      <div className="system-dialog-actions">
        {actions.map(({ label, onPress, isDisabled }) => (
          <button key={label} type="button" disabled={isDisabled} onClick={onPress}>
            {label}
          </button>
        ))}
      </div>
    </dialog>
  );
}
