import type { ReactElement } from "react";

import type { PickedVideo } from "../../services/media";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Row";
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
        title={video.name}
        subtitle={describeClip(settings)}
        numberOfLines={2}
      />
    </Card>
  );
}
