import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect } from "react";

import { navigateBack } from "../../ui/navigateBack";
import { useConfirmDiscard } from "../../ui/useConfirmDiscard";
import { CategoryStep } from "./CategoryStep";
import { PickStep } from "./PickStep";
import { SavingStep } from "./SavingStep";
import type { Selection } from "./selection";
import { SummaryStep } from "./SummaryStep";
import { TypeStep } from "./TypeStep";
import { useAddWizard, type WizardParams } from "./useAddWizard";

/** True if picking it again would take more than a tap or two. */
function needsDiscardConfirmation(selection: Selection): boolean {
  return selection.type === "video" || (selection.type === "photos" && selection.files.length > 1);
}

export function AddWizardScreen({ categoryId, initialType }: WizardParams): ReactElement {
  const wizard = useAddWizard({ categoryId, initialType });
  const { state, setState, pick } = wizard;
  const confirmDiscard = useConfirmDiscard();

  useEffect(() => {
    if (initialType) pick(initialType);
  }, [initialType, pick]);

  function goToPreviousStep(): void {
    if (state.step === "saving") {
      state.abortController.abort();
      setState({ ...state });
    } else if (state.step === "category") {
      setState({ step: "pick", selection: state.selection });
    } else if (state.step === "pick" && needsDiscardConfirmation(state.selection)) {
      confirmDiscard((shouldDiscard) => shouldDiscard && wizard.discard(state.selection));
    } else if (state.step === "pick") {
      wizard.discard(state.selection);
    }
  }
  usePreventRemove("selection" in state, goToPreviousStep);

  function finish(savedCategoryId: string): void {
    if (initialType) navigateBack();
    else router.dismissTo({ pathname: "/library", params: { categoryId: savedCategoryId } });
  }

  switch (state.step) {
    case "type":
      return <TypeStep pendingType={wizard.pendingType} onSelect={pick} />;
    case "pick":
      return <PickStep wizard={wizard} selection={state.selection} onBack={goToPreviousStep} />;
    case "category":
      return (
        <CategoryStep
          selection={state.selection}
          destination={state.destination}
          onChange={(destination) => setState({ ...state, destination })}
          onBack={goToPreviousStep}
          onSave={() => wizard.save(state.selection, state.destination)}
        />
      );
    case "saving":
      return (
        <SavingStep
          selection={state.selection}
          progress={state.progress}
          isStopping={state.abortController.signal.aborted}
          onCancel={goToPreviousStep}
        />
      );
    case "summary":
      return (
        <SummaryStep
          summary={state.summary}
          onAddMore={() => setState({ step: "type" })}
          onDone={() => finish(state.categoryId)}
        />
      );
  }
}
