import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { ActionSheet, ConfirmSheet, PromptSheet } from "./DialogSheets";
import { type Dialogs, DialogsContext } from "./useDialogs";

interface OpenDialog {
  id: number;
  element: ReactElement;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [openDialogs, setOpenDialogs] = useState<readonly OpenDialog[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    let dialogCount = 0;

    function openDialog<Result>(
      renderDialog: (onResolve: (result: Result) => void) => ReactElement,
    ): Promise<Result> {
      const id = dialogCount++;
      return new Promise((resolve) => {
        const element = renderDialog((result) => {
          setOpenDialogs((current) => current.filter((dialog) => dialog.id !== id));
          resolve(result);
        });
        setOpenDialogs((current) => [...current, { id, element }]);
      });
    }

    return {
      openDialog,
      confirm: (options) =>
        openDialog((onResolve) => <ConfirmSheet options={options} onResolve={onResolve} />),
      chooseAction: (options) =>
        openDialog((onResolve) => <ActionSheet options={options} onResolve={onResolve} />),
      promptText: (options) =>
        openDialog((onResolve) => <PromptSheet options={options} onResolve={onResolve} />),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {openDialogs.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </DialogsContext>
  );
}
