import { type ReactElement, useMemo } from "react";

import { type Rule, themeSchema } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { useReadingsQuery } from "../../../store/queries";
import { Button } from "../../../ui/Button";
import { useSettings } from "../../settings/useSettings";
import type { ThemeEntry } from "../queries";
import { ThemeFallbackScreen } from "../ThemeFallbackScreen";
import { useActivateTheme } from "../useActivateTheme";
import { useThemeData } from "../useThemeData";
import { ThemeTrial } from "./ThemeTrial";

const text = strings.themes;

/** Either a stored theme's ID, or a draft's name and its rules as JSON. */
export type ThemeTrialParams = { themeId?: string; name?: string; rules?: string };

/** Returns undefined unless `json` is a valid array of rules; a link can carry anything. */
function parseRules(json: string): Rule[] | undefined {
  try {
    return themeSchema.shape.rules.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function ActivateButton({ theme, needsPro }: ThemeEntry): ReactElement | null {
  const { proUnlocked } = useSettings();
  const { activateTheme, activatingThemeId } = useActivateTheme();
  const isLocked = needsPro && !proUnlocked;
  if (theme.active && activatingThemeId === null) return null;
  return (
    <Button
      label={isLocked ? text.trial.unlock : text.card.activate}
      icon={isLocked ? "lock" : undefined}
      isLoading={activatingThemeId !== null}
      onPress={() => activateTheme(theme)}
    />
  );
}

export function ThemeTrialScreen({ themeId, name, rules: json }: ThemeTrialParams): ReactElement {
  const themeData = useThemeData();
  const readingsQuery = useReadingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const draftRules = useMemo(() => (json === undefined ? undefined : parseRules(json)), [json]);
  const entry = themeData.data?.entries.find(({ theme }) => theme.id === themeId);
  const rules = draftRules ?? entry?.theme.rules;

  if (!rules || !themeData.data || !readingsQuery.data) {
    const data = readingsQuery.data && themeData.data;
    const isError = themeData.isError || readingsQuery.isError;
    return (
      <ThemeFallbackScreen title={text.trial.title} themeData={{ ...themeData, data, isError }} />
    );
  }
  return (
    <ThemeTrial
      name={entry?.theme.name ?? (name || text.newTheme)}
      rules={rules}
      sources={themeData.data.sources}
      presentReadings={readingsQuery.data}
      footer={entry && <ActivateButton {...entry} />}
    />
  );
}
