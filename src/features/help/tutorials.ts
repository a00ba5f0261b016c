import * as helpAssets from "../../../assets/help";
import { strings } from "../../i18n";
import type { HelpTopic } from "./topics";

export interface HelpCard {
  id: string;
  title: string;
  text: string;
  /** A Metro asset ID. */
  image: number;
  /** Where this card's part of the video starts. */
  startMs: number;
}

export interface Tutorial {
  title: string;
  cards: HelpCard[];
  /** A Metro asset ID. */
  video: number;
  durationMs: number;
}

interface TopicAssets extends Pick<Tutorial, "video" | "durationMs"> {
  cards: Record<string, Pick<HelpCard, "image" | "startMs">>;
}

/** Joins a topic's strings with its recorded assets. */
export function getTutorial(topic: HelpTopic): Tutorial {
  const assets: TopicAssets = helpAssets[topic];
  const { title, cards: textsById } = strings.help.topics[topic];
  const cards = Object.entries(textsById).map(([id, texts]) => {
    const cardAssets = assets.cards[id];
    if (!cardAssets) throw new Error(`Card "${id}" has no assets; run help:record for "${topic}"`);
    return { id, ...texts, ...cardAssets };
  });
  return { ...assets, title, cards };
}

/** Returns the index of the card that the video shows at `positionMs`. */
export function getCardIndexAt({ cards }: Tutorial, positionMs: number): number {
  return cards.slice(1).filter(({ startMs }) => startMs <= positionMs).length;
}
