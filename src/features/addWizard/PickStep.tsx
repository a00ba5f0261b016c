import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { LivePickerStep } from "../live/LivePickerStep";
import { VideoTrimStep } from "../video/VideoTrimStep";
import { DirectoryStep } from "./DirectoryStep";
import { PhotosStep } from "./PhotosStep";
import type { Selection } from "./selection";
import type { AddWizard } from "./useAddWizard";
import { WizardPage } from "./WizardPage";

interface PickStepProps {
  wizard: AddWizard;
  selection: Selection;
  onBack: () => void;
}

/** Step 2, which differs by type. */
export function PickStep({ wizard, selection, onBack }: PickStepProps): ReactElement {
  const isPicking = wizard.pendingType !== null;
  const onNext = (): void => wizard.showCategoryStep(selection);
  switch (selection.type) {
    case "photos":
      return (
        <PhotosStep
          files={selection.files}
          isPicking={isPicking}
          onPickMore={() => wizard.pick("photos")}
          onRemove={(file) => wizard.removePhoto(selection.files, file)}
          onBack={onBack}
          onNext={onNext}
        />
      );
    case "directory":
      return (
        <DirectoryStep
          directory={selection.directory}
          isPicking={isPicking}
          onPickAnother={() => wizard.pick("directory")}
          onBack={onBack}
          onNext={onNext}
        />
      );
    case "live":
      return (
        <WizardPage stepNumber={2} title={strings.addWizard.liveTitle} onBack={onBack}>
          <LivePickerStep
            onSelect={(installed) => wizard.showCategoryStep({ type: "live", installed })}
            onChooseVideo={() => wizard.pick("video")}
          />
        </WizardPage>
      );
    case "video":
      return (
        <VideoTrimStep
          video={selection.video}
          initialSettings={selection.settings}
          onBack={onBack}
          onDone={(settings) => wizard.showCategoryStep({ ...selection, settings })}
        />
      );
  }
}
