export interface CheckRequest {
  trigger: "activation" | "manual" | "unlock" | "shake" | null;
  /** The app is open: the light sensor can be read, and a failed weather request is repeated sooner. */
  isUserWaiting: boolean;
}

/** A tap always changes the wallpaper: it ignores the debounce and the master switch. */
export function isTap(trigger: CheckRequest["trigger"]): trigger is "activation" | "manual" {
  return trigger === "activation" || trigger === "manual";
}
