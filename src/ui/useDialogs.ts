import { createContext, type ReactElement } from "react";
import type { IconName } from "./Icon";
import type { ThumbnailSource } from "./Thumbnail";
import { useRequiredContext } from "./useRequiredContext";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SheetAction<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  thumbnail?: ThumbnailSource;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface ChooseActionOptions<Value> {
  title: string;
  message?: string;
  actions: readonly SheetAction<Value>[];
}

export interface PromptTextOptions {
  title: string;
  label: string;
  message?: string;
  initialValue?: string;
  maxLength?: number;
  confirmLabel?: string;
  /** Receives trimmed, non-empty text, and returns an error message if it is invalid. */
  validate?: (text: string) => string | null | undefined;
}

export interface Dialogs {
  /** Shows a custom sheet until it calls `onResolve`. */
  openDialog: <Result>(
    renderDialog: (onResolve: (result: Result) => void) => ReactElement,
  ) => Promise<Result>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves with the chosen action's `value`, or `null` when dismissed. */
  chooseAction: <const Value>(options: ChooseActionOptions<Value>) => Promise<Value | null>;
  /** Resolves with the trimmed text, or `null` when dismissed. */
  promptText: (options: PromptTextOptions) => Promise<string | null>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}
