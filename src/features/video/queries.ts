import { createId } from "../../domain/createId";
import type { VideoClip } from "../../domain/wallpaper";
import { getAppDirectories } from "../../storage/paths";
import { getVideoClip } from "../../storage/videoClips";
import { api } from "../../store/api";

const FRAME_MAX_HEIGHT = 240;

export const { useVideoClipQuery, useVideoFramesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    videoClip: build.query<VideoClip | null, string>({
      query: (wallpaperId) => (runtime) => getVideoClip(runtime.storage.database, wallpaperId),
      providesTags: ["wallpapers"],
    }),
    /** Returns the URI of a small temporary JPEG for each entry of `timesMs`. */
    videoFrames: build.query<string[], { videoUri: string; timesMs: number[] }>({
      query:
        ({ videoUri, timesMs }) =>
        async ({ services: { files, videoEditor } }) => {
          const frameUris: string[] = [];
          // One at a time, because a phone has few hardware decoders and the preview uses one.
          for (const timeMs of timesMs) {
            // Saving or leaving the wizard removes the picked video.
            if (!(await files.getInfo(videoUri))) break;
            const frameUri = `${getAppDirectories(files).temporary}${createId()}.jpg`;
            await videoEditor.saveFrame(videoUri, timeMs, FRAME_MAX_HEIGHT, frameUri);
            frameUris.push(frameUri);
          }
          return frameUris;
        },
    }),
  }),
});
