import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { NEUTRAL_EFFECTS } from "../../domain/effects";
import { strings } from "../../i18n";
import type { ImageSource } from "../../render/decodeImage";
import { Card } from "../../ui/Card";
import { playHaptic } from "../../ui/haptics";
import { Icon } from "../../ui/Icon";
import { Slider } from "../../ui/Slider";
import { SwitchRow } from "../../ui/Switch";
import { ThumbnailStrip } from "../../ui/ThumbnailStrip";
import { radius, sizes, spacing, wallpaperPalette } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { areEffectsEqual, type EffectDraft, useDraftSelector } from "./effectDraft";
import { PRESETS, TINT_COLORS } from "./presets";
import { usePresetThumbnailsQuery } from "./queries";
import { SLIDER_SCALES, type SliderTool, type Tool, TOOL_ICONS } from "./tools";

const text = strings.editor;

const TINT_OPTIONS = [
  { label: text.noTint, color: null },
  ...(Object.keys(TINT_COLORS) as (keyof typeof TINT_COLORS)[]).map((name) => ({
    label: text.tints[name],
    color: TINT_COLORS[name],
  })),
];

interface PanelProps {
  draft: EffectDraft;
}

/** The slider counts steps from the effect's neutral value. */
function EffectSlider({ draft, tool }: PanelProps & { tool: SliderTool }): ReactElement {
  const { minValue, maxValue, stepsPerUnit } = SLIDER_SCALES[tool];
  const neutralStep = NEUTRAL_EFFECTS[tool] * stepsPerUnit;
  const toStepCount = (value: number): number => Math.round(value * stepsPerUnit - neutralStep);
  const toValue = (stepCount: number): number =>
    (Math.round(stepCount) + neutralStep) / stepsPerUnit;
  const minStepCount = toStepCount(minValue);
  // Read once: a value that is fed back during a drag makes the native thumb jump.
  const [initialStepCount] = useState(() => toStepCount(draft.getState().effects[tool]));

  return (
    <Slider
      variant="capsule"
      label={text.tools[tool]}
      icon={TOOL_ICONS[tool]}
      value={initialStepCount}
      minimumValue={minStepCount}
      maximumValue={toStepCount(maxValue)}
      step={1}
      formatValue={(stepCount) =>
        `${minStepCount < 0 && stepCount > 0 ? "+" : ""}${Math.round(stepCount)}`
      }
      onValueChange={(stepCount) => draft.updateEffects({ [tool]: toValue(stepCount) })}
    />
  );
}

function PresetStrip({ draft, source }: PanelProps & { source: ImageSource }): ReactElement {
  const { uri, width, height } = source;
  const { currentData: thumbnailUris } = usePresetThumbnailsQuery({ uri, width, height });
  const selectedName = useDraftSelector(
    draft,
    ({ effects }) => PRESETS.find((preset) => areEffectsEqual(preset.effects, effects))?.name,
  );
  return (
    <View style={styles.fullBleed}>
      <ThumbnailStrip
        itemWidth={54}
        itemHeight={68}
        items={PRESETS.map(({ name }, index) => ({
          key: name,
          label: text.presets[name],
          source: thumbnailUris?.[index],
        }))}
        selectedKey={selectedName}
        contentStyle={styles.presetContent}
        onSelect={(key) => {
          playHaptic("tick");
          draft.updateEffects(PRESETS.find(({ name }) => name === key)?.effects ?? NEUTRAL_EFFECTS);
        }}
      />
    </View>
  );
}

function TintSwatches({ draft }: PanelProps): ReactElement {
  const tint = useDraftSelector(draft, ({ effects }) => effects.tint);
  return (
    <Card role="radiogroup" aria-label={text.tools.tint} style={styles.capsule}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {TINT_OPTIONS.map(({ label, color }) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={color === tint}
            onPress={() => {
              playHaptic("tick");
              draft.updateEffects({ tint: color });
            }}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatchRing, color === tint && styles.selectedRing]}>
              {color ? (
                <View style={[styles.swatch, { backgroundColor: color }]} />
              ) : (
                <Icon name="block" />
              )}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

function GrayscaleSwitch({ draft }: PanelProps): ReactElement {
  const isGrayscale = useDraftSelector(draft, ({ effects }) => effects.grayscale);
  return (
    <Card style={styles.capsule}>
      <SwitchRow
        icon={TOOL_ICONS.grayscale}
        title={text.tools.grayscale}
        value={isGrayscale}
        onValueChange={(grayscale) => draft.updateEffects({ grayscale })}
        style={styles.switchRow}
      />
    </Card>
  );
}

/** The control of the selected tool. */
export function ToolPanel({
  draft,
  source,
  tool,
}: PanelProps & { source: ImageSource; tool: Tool }): ReactElement {
  switch (tool) {
    case "presets":
      return <PresetStrip draft={draft} source={source} />;
    case "tint":
      return <TintSwatches draft={draft} />;
    case "grayscale":
      return <GrayscaleSwitch draft={draft} />;
    default:
      return <EffectSlider key={tool} draft={draft} tool={tool} />;
  }
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  presetContent: { paddingVertical: 0 },
  capsule: { minHeight: sizes.button, justifyContent: "center", borderRadius: radius.sheet },
  switchRow: { minHeight: sizes.touchTarget, paddingLeft: 20, paddingRight: spacing.md },
  swatches: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 2,
  },
  swatchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  swatchRing: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedRing: { borderColor: wallpaperPalette.accent },
  swatch: { width: 30, height: 30, borderRadius: radius.full },
});
