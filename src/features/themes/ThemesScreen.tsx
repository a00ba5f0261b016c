import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEMPLATE_IDS } from "../../domain/templates";
import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { ErrorState } from "../../ui/ErrorState";
import { IconButton } from "../../ui/IconButton";
import { LoadingState } from "../../ui/LoadingState";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { spacing } from "../../ui/tokens";
import { AdSlot } from "../ads/AdSlot";
import { ActiveDownloadCard } from "../downloads/ActiveDownloadCard";
import { HelpButton } from "../help/HelpButton";
import { useSettings } from "../settings/useSettings";
import type { ThemeEntry } from "./queries";
import { ThemeCard } from "./ThemeCard";
import { getEditorHref } from "./themeRoutes";
import { useActivateTheme } from "./useActivateTheme";
import { useThemeData } from "./useThemeData";
import { useThemeMenu } from "./useThemeMenu";

const text = strings.themes;

const TEMPLATE_COUNT_ABOVE_AD = 3;

function openNewTheme(): void {
  router.push("/themes/edit");
}

function ThemeSections(): ReactElement {
  const { data, isError, refetch } = useThemeData();
  const { proUnlocked } = useSettings();
  const { activateTheme, activatingThemeId } = useActivateTheme();
  const { openMenu, turnOffTheme } = useThemeMenu({
    onDuplicated: (copy) => router.push(getEditorHref(copy.id)),
  });
  if (!data) return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;

  const { entries, sources } = data;
  const ownEntries = entries.filter(({ theme }) => !theme.builtIn).reverse();
  const templateEntries = TEMPLATE_IDS.flatMap((templateId) =>
    entries.filter(({ theme }) => theme.id === templateId),
  );

  const renderCard = ({ theme, needsPro }: ThemeEntry): ReactElement => (
    <ThemeCard
      key={theme.id}
      theme={theme}
      sources={sources}
      isLocked={needsPro && !proUnlocked}
      isActivating={theme.id === activatingThemeId}
      onActivate={() => activateTheme(theme)}
      onTurnOff={() => turnOffTheme(theme)}
      onOpenMenu={() => openMenu(theme)}
    />
  );

  return (
    <>
      {ownEntries.length > 0 && (
        <Section title={text.ownSection}>
          <View style={styles.cards}>{ownEntries.map(renderCard)}</View>
        </Section>
      )}
      <Section title={text.readyMadeSection}>
        <View style={styles.cards}>
          {templateEntries.slice(0, TEMPLATE_COUNT_ABOVE_AD).map(renderCard)}
          <AdSlot />
          {templateEntries.slice(TEMPLATE_COUNT_ABOVE_AD).map(renderCard)}
          <Card>
            <Row icon="add" hasChevron onPress={openNewTheme} {...text.build} />
          </Card>
        </View>
      </Section>
    </>
  );
}

export function ThemesScreen(): ReactElement {
  return (
    <Screen
      title={text.title}
      actions={
        <>
          <IconButton icon="add" label={text.newTheme} onPress={openNewTheme} />
          <HelpButton topic="themes" />
        </>
      }
    >
      <ActiveDownloadCard />
      <ThemeSections />
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
