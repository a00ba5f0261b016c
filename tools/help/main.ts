// `npm run help:record [-- topic...]`
import assert from "node:assert/strict";

import { getErrorMessage } from "../../src/domain/errors";
import { HELP_TOPICS, type HelpTopic } from "../../src/features/help/topics";
import { help } from "../../src/i18n/help";
import { type Harness, runWithHarness } from "../driver/harness";
import { runMain } from "../runMain";
import { writeAssetIndex, writeTopicAssets } from "./assetFiles";
import { getDurationMs } from "./frames";
import { SCREENSHOT_SCALE } from "./illustration";
import { recordScript } from "./recorder";
import { scripts } from "./scripts";
import { unlockPro } from "./scripts/steps";
import { encodeVideo } from "./video";

const WORKER_COUNT = 2;

function parseTopic(name: string): HelpTopic {
  const topic = HELP_TOPICS.find((knownTopic) => knownTopic === name);
  if (!topic) throw new Error(`Unknown topic "${name}"; expected ${HELP_TOPICS.join(", ")}`);
  return topic;
}

function recordTopic(harness: Harness, topic: HelpTopic): Promise<void> {
  const pageOptions = { colorScheme: "dark", deviceScaleFactor: SCREENSHOT_SCALE } as const;
  return harness.withPage(pageOptions, async (driver) => {
    await unlockPro(driver);
    const recording = await recordScript(driver, (recorder) => scripts[topic](driver, recorder));
    assert.deepEqual(
      recording.cards.map(({ cardId }) => cardId),
      Object.keys(help.topics[topic].cards),
    );
    const video = await encodeVideo(recording.keyframes);
    writeTopicAssets(topic, recording, video);
    console.log(`ok    ${topic}: ${getDurationMs(recording.keyframes)} ms, ${video.length} bytes`);
  });
}

/** A topic that fails is reported, and keeps its previous assets. */
async function drainQueue(harness: Harness, queue: HelpTopic[]): Promise<void> {
  for (let topic = queue.shift(); topic; topic = queue.shift()) {
    try {
      await recordTopic(harness, topic);
    } catch (cause) {
      console.error(`FAIL  ${topic}: ${getErrorMessage(cause)}`);
      process.exitCode = 1;
    }
  }
}

runMain(async () => {
  const names = process.argv.slice(2);
  const queue = names.length > 0 ? names.map(parseTopic) : [...HELP_TOPICS];
  await runWithHarness(async (harness) => {
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => drainQueue(harness, queue)));
  });
  writeAssetIndex();
});
