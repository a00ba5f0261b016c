import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ProgressBar } from "../../ui/ProgressBar";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { darkPalette, sizes, spacing } from "../../ui/tokens";
import { WallpaperScreen } from "../../ui/WallpaperScreen";
import { VideoSurface } from "../video/VideoSurface";
import { Backdrop } from "./Backdrop";
import { VIDEO_SIZE } from "./media";
import { getCardIndexAt, type Tutorial } from "./tutorials";
import { useTutorialPlayer } from "./useTutorialPlayer";

const text = strings.help;

interface HelpVideoProps {
  tutorial: Tutorial;
  onShowSteps: () => void;
}

export function HelpVideo({ tutorial, onShowSteps }: HelpVideoProps): ReactElement {
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const { player, positionMs, hasFailed } = useTutorialPlayer(tutorial.video, !isPaused);
  const cardIndex = getCardIndexAt(tutorial, positionMs);

  function replayVideo(): void {
    player.replay();
    setIsPaused(false);
  }

  if (hasFailed) {
    return (
      <Screen title={tutorial.title} backIcon="close">
        <EmptyState
          icon="videocam_off"
          title={text.videoFailedTitle}
          message={text.videoFailedMessage}
          action={{ label: text.showSteps, onPress: onShowSteps }}
        />
      </Screen>
    );
  }

  return (
    <WallpaperScreen
      backIcon="close"
      background={<Backdrop categoryId="dusk" />}
      top={
        <View style={styles.heading}>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {`${tutorial.title} · ${text.step(cardIndex + 1, tutorial.cards.length)}`}
          </Text>
          <Text role="heading" variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {tutorial.cards[cardIndex]?.title}
          </Text>
        </View>
      }
      bottom={
        <>
          <ProgressBar label={text.videoProgress} progress={positionMs / tutorial.durationMs} />
          <View style={styles.controls}>
            <IconButton
              variant="round"
              icon={isPaused ? "play_arrow" : "pause"}
              label={isPaused ? text.play : text.pause}
              onPress={() => setIsPaused(!isPaused)}
            />
            <IconButton variant="round" icon="replay" label={text.replay} onPress={replayVideo} />
            <Button
              variant="tonal"
              icon="view_carousel"
              label={text.showSteps}
              onPress={onShowSteps}
              style={styles.stepsButton}
            />
          </View>
        </>
      }
    >
      <View style={styles.stage}>
        <View style={styles.bezel}>
          <View
            accessible
            role="img"
            aria-label={text.videoLabel(tutorial.title)}
            style={styles.screen}
          >
            <VideoSurface player={player} scale="fit" />
          </View>
        </View>
      </View>
    </WallpaperScreen>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, justifyContent: "center" },
  stage: { flex: 1, alignItems: "center", paddingVertical: spacing.lg },
  bezel: {
    height: "100%",
    aspectRatio: VIDEO_SIZE.width / VIDEO_SIZE.height,
    padding: 5,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: darkPalette.control,
    backgroundColor: "black",
  },
  screen: { flex: 1, borderRadius: 22, overflow: "hidden" },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stepsButton: { flex: 1 },
});
