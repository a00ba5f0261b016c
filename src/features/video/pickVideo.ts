import { UserError } from "../../domain/errors";
import { MIN_CLIP_DURATION_MS } from "../../domain/limits";
import { strings } from "../../i18n";
import type { PickedVideo } from "../../services/media";
import type { Runtime } from "../../store/runtime";
import { removePickedFiles } from "../media/removePickedFiles";

/** Returns null if the picker is cancelled. Throws a UserError if the video cannot be trimmed. */
export async function pickVideo({ services }: Runtime): Promise<PickedVideo | null> {
  const video = await services.pickers.pickVideo();
  if (!video || video.durationMs >= MIN_CLIP_DURATION_MS) return video;

  await removePickedFiles(services.files, [video]);
  throw new UserError(
    video.durationMs > 0
      ? strings.video.tooShort(MIN_CLIP_DURATION_MS / 1000)
      : strings.video.unreadable,
  );
}
