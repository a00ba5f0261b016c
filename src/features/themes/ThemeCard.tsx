import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isTemplateId } from "../../domain/templates";
import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { Button, type ButtonProps } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Surface } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { getScrimColor, radius, SCRIM_OPACITY, sizes, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { useFormat } from "../format/useFormat";
import type { SourceSummary } from "../library/queries";
import { describeRuleBriefly } from "../rules/describeConditions";
import { DownloadOfferRow } from "./DownloadOfferRow";
import { ThemeCollage } from "./ThemeCollage";
import { getEditorHref, getTrialHref } from "./themeRoutes";

const text = strings.themes.card;

function getButtonProps({ name, active }: Theme, isLocked: boolean): Omit<ButtonProps, "onPress"> {
  if (active) {
    return { label: text.active, icon: "check", accessibilityLabel: text.turnOffLabel(name) };
  }
  return isLocked
    ? {
        variant: "tonal",
        label: text.pro,
        icon: "lock",
        accessibilityLabel: text.unlockLabel(name),
      }
    : { variant: "tonal", label: text.activate, accessibilityLabel: text.activateLabel(name) };
}

interface ThemeCardProps {
  theme: Theme;
  sources: readonly SourceSummary[];
  isLocked: boolean;
  isActivating: boolean;
  onActivate: () => void;
  onTurnOff: () => void;
  onOpenMenu: () => void;
}

export function ThemeCard({
  theme,
  sources,
  isLocked,
  isActivating,
  onActivate,
  onTurnOff,
  onOpenMenu,
}: ThemeCardProps): ReactElement {
  const format = useFormat();
  const isStacked = useIsLargeText();
  const { id, name, rules } = theme;
  const ruleCount = strings.themes.ruleCount(rules.length);
  const ruleNames = rules
    .slice(0, 4)
    .map((rule) => describeRuleBriefly(rule, format))
    .join(" · ");
  const summary = ruleNames ? strings.themes.summary(ruleCount, ruleNames) : ruleCount;
  const description = isTemplateId(id) ? strings.builtIns.templates[id].description : summary;
  const openEditor = (): void => router.push(getEditorHref(id));

  return (
    <Card testID={`theme-card-${id}`}>
      {/* The name below is the same control, so screen readers skip the picture. */}
      <Touchable aria-hidden role={undefined} tabIndex={-1} onPress={openEditor}>
        <ThemeCollage rules={rules} sources={sources} />
      </Touchable>
      <View style={!isStacked && styles.inlineFooter}>
        <Touchable
          aria-label={text.editLabel(name)}
          accessibilityHint={description}
          onPress={openEditor}
          onLongPress={onOpenMenu}
          style={[styles.texts, !isStacked && styles.inlineTexts]}
        >
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {description}
          </Text>
        </Touchable>
        <Button
          isCompact
          isLoading={isActivating}
          onPress={theme.active ? onTurnOff : onActivate}
          style={isStacked ? styles.stackedButton : styles.inlineButton}
          {...getButtonProps(theme, isLocked)}
        />
      </View>
      {theme.active && <DownloadOfferRow theme={theme} />}
      <Surface kind="wallpaper">
        <View style={styles.pictureActions}>
          {rules.length > 0 && (
            <Touchable
              aria-label={text.tryLabel(name)}
              onPress={() => router.push(getTrialHref(id))}
              style={styles.pictureTarget}
            >
              <View style={[styles.pictureButton, styles.tryButton]}>
                <Icon name="play_arrow" size={18} />
                <Text variant="label" maxFontSizeMultiplier={1.3}>
                  {text.try}
                </Text>
              </View>
            </Touchable>
          )}
          <Touchable
            aria-label={text.menuLabel(name)}
            onPress={onOpenMenu}
            style={styles.pictureTarget}
          >
            <View style={styles.pictureButton}>
              <Icon name="more_vert" size={18} />
            </View>
          </Touchable>
        </View>
      </Surface>
    </Card>
  );
}

const PICTURE_BUTTON_SIZE = 32;

const styles = StyleSheet.create({
  inlineFooter: { flexDirection: "row", alignItems: "center" },
  texts: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 14 },
  inlineTexts: { flex: 1 },
  inlineButton: { marginRight: spacing.lg },
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  pictureActions: { position: "absolute", top: 2, right: 2, flexDirection: "row" },
  pictureTarget: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  pictureButton: {
    minWidth: PICTURE_BUTTON_SIZE,
    height: PICTURE_BUTTON_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: getScrimColor(SCRIM_OPACITY),
  },
  tryButton: { gap: 2, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
