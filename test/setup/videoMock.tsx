import { type ReactElement, useState } from "react";
import { View, type ViewProps } from "react-native";

class VideoPlayer {
  status = "readyToPlay";
  playing = false;
  loop = false;
  muted = false;
  currentTime = 0;
  duration = 0;

  constructor(public source: unknown) {}

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  replay(): void {
    this.currentTime = 0;
  }

  release(): void {
    this.playing = false;
  }

  async replaceAsync(source: unknown): Promise<void> {
    this.source = source;
  }

  async generateThumbnailsAsync(): Promise<never[]> {
    return [];
  }

  addListener(): { remove: () => void } {
    return { remove: () => {} };
  }
}

export function createVideoPlayer(source: unknown): VideoPlayer {
  return new VideoPlayer(source);
}

export function useVideoPlayer(
  source: unknown,
  setup?: (player: VideoPlayer) => void,
): VideoPlayer {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props: ViewProps): ReactElement {
  return <View testID="video" {...props} />;
}
