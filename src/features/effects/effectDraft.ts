import { useSyncExternalStore } from "react";

import type { EffectSet } from "../../domain/effects";
import type { Unsubscribe } from "../../services/phone";

interface DraftState {
  effects: EffectSet;
  /** While true, the preview shows the picture without `effects`. */
  isComparing: boolean;
}

/**
 * The effects being edited. They live outside React state so that a slider step renders only the
 * components that select the changed value, and not the screen.
 */
export interface EffectDraft {
  getState: () => DraftState;
  updateEffects: (patch: Partial<EffectSet>) => void;
  setIsComparing: (isComparing: boolean) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createEffectDraft(effects: EffectSet): EffectDraft {
  let state: DraftState = { effects, isComparing: false };
  const listeners = new Set<() => void>();

  function setState(patch: Partial<DraftState>): void {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    updateEffects: (patch) =>
      setState({ effects: { ...state.effects, ...patch }, isComparing: false }),
    setIsComparing: (isComparing) => setState({ isComparing }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Renders the caller again only when the selected value changes. */
export function useDraftSelector<Value>(
  draft: EffectDraft,
  select: (state: DraftState) => Value,
): Value {
  return useSyncExternalStore(draft.subscribe, () => select(draft.getState()));
}

export function areEffectsEqual(left: EffectSet, right: EffectSet): boolean {
  return (Object.keys(left) as (keyof EffectSet)[]).every((name) => left[name] === right[name]);
}
