import type { ReactElement } from "react";

import { strings } from "../../i18n";
import type { PickedVideo } from "../../services/media";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { getPickedTitle } from "../media/fileNames";
import type { ClipSettings } from "./clipSettings";
import { describeClip } from "./formatClip";
import { useVideoFramesQuery } from "./queries";

interface ClipSummaryProps {
  video: PickedVideo;
  settings: ClipSettings;
}

/** The first frame and the settings of a clip that is about to be saved. */
export function ClipSummary({ video, settings }: ClipSummaryProps): ReactElement {
  const { currentData: frameUris } = useVideoFramesQuery({
    videoUri: video.uri,
    timesMs: [settings.startMs],
  });
  return (
    <Card>
      <Row
        thumbnail={frameUris?.[0] ?? null}
        title={getPickedTitle(video.name, strings.video.defaultTitle)}
        subtitle={describeClip(settings)}
        numberOfLines={2}
      />
    </Card>
  );
}
