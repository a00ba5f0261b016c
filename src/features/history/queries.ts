import type { Rule } from "../../domain/theme";
import { type HistoryEntry, listHistory } from "../../storage/history";
import { listThemes } from "../../storage/themes";
import { api } from "../../store/api";

export interface HistoryItem extends HistoryEntry {
  /** Null for "Set now", and once the rule has been deleted. */
  rule: Rule | null;
}

export const { useHistoryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    history: build.query<HistoryItem[], void>({
      query:
        () =>
        ({ storage: { database } }) => {
          const rules = listThemes(database).flatMap((theme) => theme.rules);
          const rulesById = new Map<string | null, Rule>(rules.map((rule) => [rule.id, rule]));
          return listHistory(database).map((entry) => ({
            ...entry,
            rule: rulesById.get(entry.ruleId) ?? null,
          }));
        },
      providesTags: ["changeLog", "wallpapers", "themes"],
    }),
  }),
});
