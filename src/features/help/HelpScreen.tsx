import { type ReactElement, useState } from "react";

import { HelpSteps } from "./HelpSteps";
import { HelpVideo } from "./HelpVideo";
import type { HelpTopic } from "./topics";
import { getTutorial } from "./tutorials";

export type HelpMode = "steps" | "video";

interface HelpScreenProps {
  topic: HelpTopic;
  initialMode: HelpMode;
}

export function HelpScreen({ topic, initialMode }: HelpScreenProps): ReactElement {
  const [mode, setMode] = useState(initialMode);
  const tutorial = getTutorial(topic);
  return mode === "video" ? (
    <HelpVideo tutorial={tutorial} onShowSteps={() => setMode("steps")} />
  ) : (
    <HelpSteps tutorial={tutorial} onWatchVideo={() => setMode("video")} />
  );
}
