import type { VideoClip } from "../domain/wallpaper";
import type { Database } from "./database";

export function getVideoClip(database: Database, wallpaperId: string): VideoClip | null {
  const row = database.getFirst<Omit<VideoClip, "muted"> & { muted: number }>(
    `SELECT wallpaper_id AS wallpaperId, source_uri AS sourceUri, start_ms AS startMs,
       end_ms AS endMs, muted, scale
     FROM video_clips WHERE wallpaper_id = ?`,
    [wallpaperId],
  );
  return row && { ...row, muted: row.muted === 1 };
}

export function insertVideoClip(database: Database, clip: VideoClip): void {
  database.transact(["wallpapers"], () =>
    database.run(
      `INSERT INTO video_clips (wallpaper_id, source_uri, start_ms, end_ms, muted, scale)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [clip.wallpaperId, clip.sourceUri, clip.startMs, clip.endMs, Number(clip.muted), clip.scale],
    ),
  );
}
