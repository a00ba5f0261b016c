import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Section } from "../../ui/Section";
import { type DirectoryPreview, isDirectoryEmpty } from "../directories/pickDirectory";
import { SelectionCard } from "./SelectionCard";
import { WizardPage } from "./WizardPage";

interface DirectoryStepProps {
  directory: DirectoryPreview;
  isPicking: boolean;
  onPickAnother: () => void;
  onBack: () => void;
  onNext: () => void;
}

const text = strings.addWizard;

export function DirectoryStep(props: DirectoryStepProps): ReactElement {
  const { directory, isPicking, onPickAnother, onBack, onNext } = props;
  const isEmpty = isDirectoryEmpty(directory);
  const footer = (
    <>
      <Button
        variant="text"
        label={text.chooseAnotherDirectory}
        isLoading={isPicking}
        onPress={onPickAnother}
      />
      <Button label={strings.common.next} onPress={onNext} />
    </>
  );
  return (
    <WizardPage stepNumber={2} title={text.directoryTitle} onBack={onBack} footer={footer}>
      <Section note={isEmpty ? undefined : text.directoryNote}>
        <SelectionCard selection={{ type: "directory", directory }} isLarge />
      </Section>
      {isEmpty && (
        <EmptyState
          icon="folder_open"
          title={text.emptyDirectoryTitle}
          message={text.emptyDirectoryMessage}
        />
      )}
      {directory.stored && <Banner message={text.directoryKnown} />}
    </WizardPage>
  );
}
