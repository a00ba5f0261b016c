import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Row, type RowProps } from "../../ui/Row";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { ClipSummary } from "../video/ClipSummary";
import { getSelectionThumbnails, type Selection } from "./selection";

const text = strings.addWizard;

function getRowProps(selection: Exclude<Selection, { type: "video" }>): RowProps {
  switch (selection.type) {
    case "photos":
      return { icon: "photo_library", title: text.photosSubtitle(selection.files.length) };
    case "directory": {
      const { name, fileCount, subdirectoryCount } = selection.directory;
      const subtitle = text.directoryContent(fileCount, subdirectoryCount);
      return { icon: "folder", title: name, subtitle };
    }
    case "live":
      return {
        icon: "motion_photos_on",
        title: selection.installed?.name ?? "",
        subtitle: text.liveTitle,
      };
  }
}

const COLLAGE_HEIGHT = 220;

interface SelectionCardProps {
  selection: Selection;
  /** Shows a collage above the row, in place of the row's one thumbnail. */
  isLarge?: boolean;
}

/** What is about to be added. */
export function SelectionCard({ selection, isLarge }: SelectionCardProps): ReactElement {
  if (selection.type === "video") {
    return <ClipSummary video={selection.video} settings={selection.settings} />;
  }
  const thumbnails = getSelectionThumbnails(selection);
  const [thumbnail] = thumbnails;
  const { icon, ...rowProps } = getRowProps(selection);
  return (
    <Card>
      {isLarge && thumbnail !== undefined && (
        <ThumbnailCollage sources={thumbnails} height={COLLAGE_HEIGHT} />
      )}
      <Row
        numberOfLines={2}
        {...rowProps}
        {...(!isLarge && thumbnail ? { thumbnail } : { icon })}
      />
    </Card>
  );
}
