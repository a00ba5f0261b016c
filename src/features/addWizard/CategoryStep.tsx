import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { useCategoriesQuery } from "../../store/queries";
import { Button } from "../../ui/Button";
import { Card, RowGroup } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { SwitchRow } from "../../ui/Switch";
import { useAction } from "../../ui/useAction";
import { useSourcesQuery } from "../library/queries";
import { usePromptNewCategory } from "../library/usePromptNewCategory";
import type { Destination, Selection } from "./selection";
import { SelectionCard } from "./SelectionCard";
import { WizardPage } from "./WizardPage";

interface CategoryStepProps {
  selection: Selection;
  destination: Destination;
  onChange: (destination: Destination) => void;
  onBack: () => void;
  onSave: () => void;
}

const text = strings.addWizard;

export function CategoryStep(props: CategoryStepProps): ReactElement {
  const { selection, destination, onChange, onBack, onSave } = props;
  const { data: categories = [] } = useCategoriesQuery();
  const { data: sources = [] } = useSourcesQuery();
  const promptNewCategory = usePromptNewCategory();
  const createCategory = useAction(async () => {
    const category = await promptNewCategory();
    if (category) onChange({ ...destination, categoryId: category.id });
  }, text.newCategoryFailed);

  const categoryRows = categories
    .filter(({ bundled }) => !bundled)
    .map(({ id, name, visibleCount }) => {
      const isSelected = id === destination.categoryId;
      return (
        <Row
          key={id}
          role="radio"
          aria-checked={isSelected}
          title={name}
          subtitle={text.categorySize(visibleCount)}
          thumbnail={sources.find(({ sourceId }) => sourceId === id)?.thumbnails[0] ?? null}
          trailing={
            <Icon
              name={isSelected ? "radio_button_checked" : "radio_button_unchecked"}
              color={isSelected ? "accent" : "secondary"}
            />
          }
          onPress={() => onChange({ ...destination, categoryId: id })}
        />
      );
    });

  return (
    <WizardPage
      stepNumber={3}
      title={text.categoryTitle}
      onBack={onBack}
      footer={<Button label={strings.common.save} onPress={onSave} />}
    >
      <SelectionCard selection={selection} />
      {selection.type === "directory" && (
        <Card>
          <SwitchRow
            icon="autorenew"
            title={text.monitor}
            subtitle={text.monitorDescription}
            value={destination.monitored}
            onValueChange={(monitored) => onChange({ ...destination, monitored })}
          />
        </Card>
      )}
      <Section title={text.categoryHeading}>
        <RowGroup>
          {categoryRows}
          <Row icon="add" color="accent" title={text.newCategory} onPress={createCategory.run} />
        </RowGroup>
      </Section>
    </WizardPage>
  );
}
