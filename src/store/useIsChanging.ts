import { useEngineStatusQuery } from "./queries";

/** True while the engine is writing a wallpaper. */
export function useIsChanging(): boolean {
  return useEngineStatusQuery().data?.isChanging ?? false;
}
