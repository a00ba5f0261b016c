import type { ChangeLogEntry, FailureCode } from "../domain/changeLog";
import type { Condition } from "../domain/condition";
import type { Coordinates, Target } from "../domain/fields";
import type { Rule, Theme } from "../domain/theme";
import type { Wallpaper } from "../domain/wallpaper";
import type { WeatherState } from "../domain/weather";
import type { SystemEvent } from "../services/background";

export type EngineEvent = SystemEvent | { type: "foreground" | "setupChanged" };

/** Everything that conditions are evaluated against, at one instant. */
export interface Readings {
  nowMs: number;
  location: Coordinates | null;
  /** The stored snapshot, whatever its age. */
  weather: { state: WeatherState; tempC: number; fetchedAtMs: number } | null;
  /** The last 3 s mean of the light sensor. */
  lux: number | null;
  /** The highest acceleration of the last 60 s. */
  peakG: number | null;
  isCharging: boolean;
  batteryPercent: number;
  isDarkMode: boolean;
}

/** Any value but "match" means that the condition does not hold; the last four say why. */
export type ConditionResult =
  | "match"
  | "noMatch"
  | "noLocation"
  | "noWeather"
  | "staleWeather"
  | "noReading";

export interface RuleExplanation {
  rule: Rule;
  conditions: { condition: Condition; result: ConditionResult }[];
  /** "outranked" matches too, below the selected rule. */
  status: "selected" | "outranked" | "noMatch" | "needsAccessibility";
}

export type ChangeResult =
  | { status: "changed" | "unchanged"; wallpaper: Wallpaper }
  /** The system picker is open, or the change waits for an unlock or a confirmation. */
  | { status: "pending"; wallpaper: Wallpaper }
  | { status: "failed"; failureCode: FailureCode }
  /** No theme is active, no rule matches, or there is no previous wallpaper. */
  | { status: "nothingToShow" };

export type ActivationResult =
  | ChangeResult
  /** The first change comes with the rule's trigger: at `firstChangeAtMs`, if it has an interval. */
  | { status: "deferred"; firstChangeAtMs: number | null };

/** A live or video change that the system picker has not confirmed yet. */
export interface PendingChange {
  wallpaper: Wallpaper;
  /**
   * "unlock": waits for the phone to be unlocked. "picker": the picker is open.
   * "confirmation": waits for the user to call `confirmPendingChange`.
   */
  waitingFor: "unlock" | "picker" | "confirmation";
}

export interface EngineStatus {
  activeTheme: Theme | null;
  currentRule: Rule | null;
  /** The wallpaper of the last successful change, on any target. */
  currentWallpaper: Wallpaper | null;
  shownWallpaperIds: { home: string | null; lock: string | null };
  lastChangeAtMs: number | null;
  nextCheckAtMs: number | null;
  /** The latest failure, until a change succeeds or another theme is activated. */
  failure: Pick<ChangeLogEntry, "at" | "failureCode" | "ruleId"> | null;
  pendingChange: PendingChange | null;
  hasPrevious: boolean;
  isChanging: boolean;
  /** A rule of the active theme reads live wallpapers, and accessibility access is off. */
  isAccessibilityMissing: boolean;
  /** Another wallpaper has replaced our WallpaperService. */
  isOwnServiceReplaced: boolean;
  isTriggerServiceRefused: boolean;
  /** Recent waking checks arrived much later than scheduled. */
  isHeldBack: boolean;
}

export interface UpcomingChange {
  /** Null for a change that waits for `cause` instead of the clock. */
  atMs: number | null;
  cause: "rule" | "interval" | "retry" | "unlock" | "shake";
  rule: Rule;
  wallpaper: Wallpaper;
}

/** Commands run one at a time, in call order. A failed change resolves as "failed". */
export interface Engine {
  /** Runs one check. Never rejects. */
  handleEvent(event: EngineEvent): Promise<void>;
  /** Also turns the master switch on. The caller has checked Pro and permissions. */
  activateTheme(themeId: string): Promise<ActivationResult>;
  /** Shows the next item of the matching rule, also with the master switch off. */
  changeNow(): Promise<ChangeResult>;
  showPrevious(): Promise<ChangeResult>;
  /** "Set now". For a live or video wallpaper it may open the system picker. */
  setWallpaper(wallpaperId: string, target: Target): Promise<ChangeResult>;
  /** Writes the shown still images again where the global effects have changed. */
  refreshEffects(): Promise<ChangeResult>;
  /** Opens the system picker for the pending change, or for our replaced service. */
  confirmPendingChange(): Promise<void>;
  /** Fetches the weather for a screen, unless the stored snapshot is recent. Never rejects. */
  refreshWeather(): Promise<void>;
  /** Resolves when the queue is empty. */
  waitUntilIdle(): Promise<void>;

  getStatus(): Promise<EngineStatus>;
  readConditions(): Promise<Readings>;
  /** Evaluates `rules` at the present readings with `overrides`. Changes no stored state. */
  explainRules(rules: readonly Rule[], overrides?: Partial<Readings>): Promise<RuleExplanation[]>;
  /** The coming changes of the active theme, earliest first. */
  predictChanges(maxCount: number): Promise<UpcomingChange[]>;
}
