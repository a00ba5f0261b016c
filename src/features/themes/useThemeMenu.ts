import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { deleteTheme, saveTheme, setActiveTheme } from "../../storage/themes";
import { useRuntime } from "../../store/StoreProvider";
import { useAction } from "../../ui/useAction";
import { type SheetAction, useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { copyTheme } from "./themeDrafts";
import { useTemplateSetup } from "./useTemplateSetup";
import { useThemeAccess } from "./useThemeAccess";

const text = strings.themes.menu;

/** Each is called after the change is stored. */
interface ThemeMenuListeners {
  onDuplicated: (copy: Theme) => void;
  onReset?: (theme: Theme) => void;
  onDeleted?: () => void;
}

interface ThemeMenu {
  openMenu: (theme: Theme) => void;
  turnOffTheme: (theme: Theme) => void;
}

export function useThemeMenu({ onDuplicated, onReset, onDeleted }: ThemeMenuListeners): ThemeMenu {
  const { database } = useRuntime().storage;
  const { chooseAction, confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { resetTemplate } = useTemplateSetup();
  const { saveWithAccessChecks } = useThemeAccess();

  async function duplicateTheme(theme: Theme): Promise<void> {
    const copy = copyTheme(theme);
    saveTheme(database, copy);
    onDuplicated(copy);
  }

  async function confirmTurnOff({ name }: Theme): Promise<void> {
    const isConfirmed = await confirm({
      title: text.turnOffTitle(name),
      message: text.turnOffMessage,
      confirmLabel: text.turnOff,
    });
    if (isConfirmed) setActiveTheme(database, null);
  }

  async function confirmReset(theme: Theme): Promise<void> {
    const isConfirmed = await confirm({
      title: text.resetTitle(theme.name),
      message: text.resetMessage,
      confirmLabel: common.reset,
      isDestructive: true,
    });
    const template = isConfirmed ? await resetTemplate(theme) : null;
    if (!template || !(await saveWithAccessChecks(template))) return;
    showSnackbar({ message: text.resetDone(template.name) });
    onReset?.(template);
  }

  async function confirmDelete({ id, name, active }: Theme): Promise<void> {
    const isConfirmed = await confirm({
      title: text.deleteTitle(name),
      message: active ? text.deleteActiveMessage : text.deleteMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteTheme(database, id);
    showSnackbar({ message: text.deleteDone(name) });
    onDeleted?.();
  }

  const menu = useAction(async (theme: Theme) => {
    const actions: SheetAction<(theme: Theme) => Promise<void>>[] = [
      { value: duplicateTheme, label: text.duplicate, icon: "content_copy" },
      theme.builtIn
        ? { value: confirmReset, label: text.reset, icon: "restart_alt" }
        : { value: confirmDelete, label: text.delete, icon: "delete", isDestructive: true },
    ];
    if (theme.active) {
      actions.unshift({ value: confirmTurnOff, label: text.turnOff, icon: "power_settings_new" });
    }
    const runChoice = await chooseAction({ title: theme.name, actions });
    await runChoice?.(theme);
  }, text.failed);

  return { openMenu: menu.run, turnOffTheme: useAction(confirmTurnOff, text.failed).run };
}
