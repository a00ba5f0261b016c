import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import type { ChangeResult } from "../../engine/types";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { navigateBack } from "../../ui/navigateBack";
import { Switch } from "../../ui/Switch";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { useDiscardGuard } from "../../ui/useDiscardGuard";
import { useSnackbar } from "../../ui/useSnackbar";
import { WallpaperFallback } from "../detail/WallpaperFallback";
import { EffectControls } from "./EffectControls";
import { areEffectsEqual, createEffectDraft, useDraftSelector } from "./effectDraft";
import { EffectScreen } from "./EffectScreen";
import { useEffectsSampleQuery } from "./queries";

const text = strings.editor.global;

function describeSaveResult({ status }: ChangeResult): string {
  if (status === "changed") return text.savedAndApplied;
  return status === "failed" ? text.savedButNotApplied : text.saved;
}

function GlobalEffectsEditor({ sample }: { sample: Wallpaper }): ReactElement {
  const { engine, storage } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const [savedSettings] = useState(() => storage.settings.get());
  const [draft] = useState(() => createEffectDraft(savedSettings.globalEffects));
  const [isOn, setIsOn] = useState(savedSettings.globalEffectsOn);
  const hasEdits = useDraftSelector(
    draft,
    ({ effects }) => !areEffectsEqual(effects, savedSettings.globalEffects),
  );
  const isDirty = hasEdits || isOn !== savedSettings.globalEffectsOn;
  const { allowLeave } = useDiscardGuard(isDirty);

  const saving = useAction(async () => {
    await storage.settings.update({
      globalEffects: draft.getState().effects,
      globalEffectsOn: isOn,
    });
    showSnackbar({ message: describeSaveResult(await engine.refreshEffects()) });
    allowLeave();
    navigateBack();
  }, text.saveFailed);
  const saveButton = (
    <Button
      label={common.save}
      isDisabled={!isDirty}
      isLoading={saving.isRunning}
      onPress={saving.run}
    />
  );

  return (
    <EffectScreen wallpaper={sample} draft={draft} helpTopic="globalEffects" areEffectsShown={isOn}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {text.title}
          </Text>
          <Text variant="bodySmall" color="secondary">
            {isOn ? text.onSubtitle : text.offSubtitle}
          </Text>
        </View>
        <Switch label={text.title} value={isOn} onValueChange={setIsOn} />
      </View>
      {isOn ? <EffectControls draft={draft} source={sample} saveButton={saveButton} /> : saveButton}
    </EffectScreen>
  );
}

export function GlobalEffectsScreen(): ReactElement {
  const query = useEffectsSampleQuery();
  return query.data ? (
    <GlobalEffectsEditor sample={query.data} />
  ) : (
    <WallpaperFallback query={query} />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
