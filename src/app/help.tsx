import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HelpScreen } from "../features/help/HelpScreen";
import { HELP_TOPICS } from "../features/help/topics";

export default function HelpRoute(): ReactElement {
  const params = useLocalSearchParams<{ topic?: string; mode?: string }>();
  const topic = HELP_TOPICS.find((knownTopic) => knownTopic === params.topic) ?? "home";
  return <HelpScreen topic={topic} initialMode={params.mode === "video" ? "video" : "steps"} />;
}
