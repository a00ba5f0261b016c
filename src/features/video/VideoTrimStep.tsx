import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "../../domain/limits";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import type { PickedVideo } from "../../services/media";
import { Button } from "../../ui/Button";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { NoticeScreen } from "../detail/NoticeScreen";
import { PictureScreen } from "../detail/PictureScreen";
import { HelpButton } from "../help/HelpButton";
import { type ClipSettings, createDefaultClipSettings } from "./clipSettings";
import { TrimTimeline } from "./TrimTimeline";
import { useClipPlayer } from "./useClipPlayer";
import { VideoSurface } from "./VideoSurface";

const SCALE_OPTIONS = [
  { value: "fill", label: strings.video.scales.fill, icon: "fullscreen" },
  { value: "fit", label: strings.video.scales.fit, icon: "fit_screen" },
] as const;

interface VideoTrimStepProps {
  video: PickedVideo;
  initialSettings?: ClipSettings | null;
  onBack: () => void;
  onDone: (settings: ClipSettings) => void;
}

/** A whole screen: the looping video under the trim, sound and scale controls. */
export function VideoTrimStep({
  video,
  initialSettings,
  onBack,
  onDone,
}: VideoTrimStepProps): ReactElement {
  const [settings, setSettings] = useState(
    initialSettings ?? createDefaultClipSettings(video.durationMs),
  );
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isDragging, setIsDragging] = useState(false);
  const { player, positionMs, hasFailed, seekTo } = useClipPlayer(
    video.uri,
    settings,
    !isPaused && !isDragging,
  );

  function updateSettings(patch: Partial<ClipSettings>): void {
    setSettings((current) => ({ ...current, ...patch }));
  }

  if (hasFailed) {
    return (
      <NoticeScreen
        icon="videocam_off"
        title={strings.video.playbackFailedTitle}
        message={strings.video.playbackFailedMessage}
        backLabel={strings.video.chooseAnother}
        onBack={onBack}
      />
    );
  }

  return (
    <PictureScreen
      actions={<HelpButton topic="videoTrimmer" />}
      onBack={onBack}
      background={
        <View style={styles.letterbox}>
          <VideoSurface player={player} scale={settings.scale} />
        </View>
      }
      bottom={
        <>
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              {strings.video.trimTitle}
            </Text>
            <Text variant="bodySmall" color="secondary">
              {strings.video.trimHint(MIN_CLIP_DURATION_MS / 1000, MAX_CLIP_DURATION_MS / 1000)}
            </Text>
          </View>
          <TrimTimeline
            video={video}
            range={settings}
            positionMs={positionMs}
            onDraggingChange={setIsDragging}
            onRangeChange={(range, movedPart) => {
              updateSettings(range);
              seekTo(movedPart === "end" ? range.endMs : range.startMs);
            }}
          />
          <View style={styles.options}>
            <IconButton
              variant="round"
              size={sizes.touchTarget}
              icon={isPaused ? "play_arrow" : "pause"}
              label={isPaused ? strings.video.play : strings.video.pause}
              onPress={() => setIsPaused(!isPaused)}
            />
            <IconButton
              variant="round"
              size={sizes.touchTarget}
              role="switch"
              aria-checked={settings.muted}
              icon={settings.muted ? "volume_off" : "volume_up"}
              label={strings.video.mute}
              onPress={() => {
                playHaptic("toggle");
                updateSettings({ muted: !settings.muted });
              }}
            />
            <View style={styles.scale}>
              <SegmentedControl
                label={strings.video.scaleLabel}
                options={SCALE_OPTIONS}
                value={settings.scale}
                onValueChange={(scale) => updateSettings({ scale })}
              />
            </View>
          </View>
          <Button label={common.next} onPress={() => onDone(settings)} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  letterbox: { flex: 1, backgroundColor: "black" },
  heading: { gap: 2, paddingHorizontal: spacing.xs },
  options: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  scale: { flex: 1 },
});
