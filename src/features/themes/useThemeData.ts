import { common } from "../../i18n/common";
import { useAction } from "../../ui/useAction";
import { type SourceSummary, useSourcesQuery } from "../library/queries";
import { type ThemeEntry, useThemeEntriesQuery } from "./queries";

export interface ThemeData {
  /** Undefined until both reads have succeeded. */
  data: { entries: ThemeEntry[]; sources: SourceSummary[] } | undefined;
  isError: boolean;
  refetch: () => void;
}

/** The themes, and the sources that give them their names and pictures. */
export function useThemeData(): ThemeData {
  const themes = useThemeEntriesQuery();
  const sources = useSourcesQuery();
  const refetch = useAction(
    () => Promise.all([themes.refetch(), sources.refetch()]),
    common.loadFailedTitle,
  );
  return {
    data: themes.data && sources.data && { entries: themes.data, sources: sources.data },
    isError: themes.isError || sources.isError,
    refetch: refetch.run,
  };
}
