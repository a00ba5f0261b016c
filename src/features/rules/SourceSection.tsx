import type { ReactElement } from "react";

import { orderSchema } from "../../domain/fields";
import type { Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import { useCategoriesQuery } from "../../store/queries";
import { Banner } from "../../ui/Banner";
import { RowGroup } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { ThumbnailStrip, type ThumbnailStripItem } from "../../ui/ThumbnailStrip";

import type { SourceSummary } from "../library/queries";
import { useSettings } from "../settings/useSettings";
import { ControlPanel } from "./controls/ControlPanel";
import { setRuleSource } from "./ruleDraft";
import { findSource, getSourceKey } from "./sources";

const text = strings.rules;

const ORDER_ICONS = { ordered: "format_list_numbered", random: "shuffle" } as const;

function toStripItem(source: SourceSummary, isProUnlocked: boolean): ThumbnailStripItem {
  const lockBadge = source.pro && !isProUnlocked ? "lock" : undefined;
  return {
    key: getSourceKey(source),
    source: source.thumbnails[0],
    label: source.name,
    accessibilityLabel: text.source.option(source.name, text.source[source.sourceType]),
    badge: source.sourceType === "list" ? "list" : lockBadge,
  };
}

/** Lists come first, then categories, then the sources that have no picture to show. */
function getRank({ sourceType, thumbnails }: SourceSummary): number {
  if (thumbnails.length === 0) return 2;
  return sourceType === "list" ? 0 : 1;
}

interface SourceSectionProps {
  rule: Rule;
  sources: readonly SourceSummary[];
  onChange: (rule: Rule) => void;
}

export function SourceSection({ rule, sources, onChange }: SourceSectionProps): ReactElement {
  const isProUnlocked = useSettings().proUnlocked;
  const { data: categories = [] } = useCategoriesQuery();
  const source = findSource(sources, rule);
  const itemCount = source?.itemCount ?? 0;
  const isDownloadable = categories.some(
    ({ id, bundled, downloadState }) =>
      id === rule.sourceId && bundled && downloadState !== "ready",
  );
  const sortedSources = [...sources].sort((first, second) => getRank(first) - getRank(second));

  function selectSource(key: string): void {
    const selectedSource = sources.find((candidate) => getSourceKey(candidate) === key);
    if (selectedSource && selectedSource !== source) onChange(setRuleSource(rule, selectedSource));
  }

  return (
    <Section title={text.show}>
      <RowGroup>
        <ThumbnailStrip
          items={sortedSources.map((candidate) => toStripItem(candidate, isProUnlocked))}
          selectedKey={getSourceKey(rule)}
          onSelect={selectSource}
        />
        <ControlPanel hint={text.source.summary(text.source[rule.sourceType], itemCount)}>
          <SegmentedControl
            isInCard
            label={text.order.label}
            options={orderSchema.options.map((value) => ({
              value,
              label: text.order[value],
              icon: ORDER_ICONS[value],
            }))}
            value={rule.order}
            onValueChange={(order) => onChange({ ...rule, order })}
          />
        </ControlPanel>
      </RowGroup>
      {source?.pro && !isProUnlocked && <Banner icon="lock" message={text.source.pro} />}
      {itemCount === 0 &&
        (isDownloadable ? (
          <Banner icon="download" message={text.source.notDownloaded} />
        ) : (
          <Banner tone="warning" message={text.source.empty} />
        ))}
    </Section>
  );
}
