import type { Locator } from "playwright-core";

import type { HelpCardId, HelpTopic } from "../../src/features/help/topics";
import type { Driver } from "../driver/types";

/** In CSS pixels of the page. */
export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Marker extends Point {
  opacity: number;
  /** From 0 (hovering) to 1 (touching). */
  pressure: number;
}

/** The video reaches this state `durationMs` after the previous keyframe. */
export interface Keyframe {
  /** RGB pixels of VIDEO_SIZE. */
  pixels: Buffer;
  marker: Marker;
  durationMs: number;
  isLinear?: boolean;
}

export interface RecordedCard {
  cardId: string;
  /** WebP. */
  illustration: Buffer;
  startMs: number;
}

export interface Recording {
  keyframes: Keyframe[];
  cards: RecordedCard[];
}

export interface DragOptions {
  deltaX?: number;
  deltaY?: number;
  /** Where the touch starts, as a share of the target's width. */
  startShare?: number;
}

/** Each function acts on the app and appends the result to the video. */
export interface Recorder<CardId extends string = string> {
  /** Starts a card's part of the video, and illustrates the card with `targets` highlighted. */
  showCard: (cardId: CardId, ...targets: [Locator, ...Locator[]]) => Promise<void>;
  tap: (target: Locator) => Promise<void>;
  /** Touches `target` until `result` is visible. */
  hold: (target: Locator, result: Locator) => Promise<void>;
  drag: (target: Locator, options: DragOptions) => Promise<void>;
  /** Cross-fades to the state after `change`, with no touch. */
  cutTo: (change: () => Promise<unknown>) => Promise<void>;
}

/** The video starts at the script's first `showCard`; what comes before only arranges state. */
export type HelpScript<Topic extends HelpTopic> = (
  driver: Driver,
  recorder: Recorder<HelpCardId<Topic>>,
) => Promise<void>;
