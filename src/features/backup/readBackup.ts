import { z } from "zod";

import { UserError } from "../../domain/errors";
import { MAX_BACKUP_BYTE_SIZE } from "../../domain/limits";
import { strings } from "../../i18n";
import type { Services } from "../../services/services";
import { removePickedFiles } from "../media/removePickedFiles";
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from "./backupSchema";
import { findBrokenReference } from "./findBrokenReference";

const { errors } = strings.backup;

/** The file is refused as a whole. The message names the cause. */
export class BackupRefusedError extends UserError {
  override name = "BackupRefusedError";
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

function parseJson(text: string): unknown {
  // Trimming also removes a byte order mark.
  const json = text.trim();
  if (json === "") throw new BackupRefusedError(errors.empty);
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isDamagedBackup = json.startsWith("{") || json.includes(BACKUP_FORMAT);
    throw new BackupRefusedError(isDamagedBackup ? errors.damaged : errors.notBackup, { cause });
  }
}

/** Validates all of `text`. Throws a BackupRefusedError. */
export function parseBackup(text: string): Backup {
  const value = parseJson(text);
  const header = headerSchema.safeParse(value).data;
  if (!header) throw new BackupRefusedError(errors.notBackup);
  if (typeof header.version === "number" && header.version > BACKUP_VERSION) {
    throw new BackupRefusedError(errors.newerVersion);
  }

  const { data: backup, error } = backupSchema.safeParse(value);
  if (!backup) {
    const location = z.core.toDotPath(error.issues[0]?.path ?? []);
    throw new BackupRefusedError(errors.invalid(location), { cause: error.issues[0] });
  }
  const brokenLocation = findBrokenReference(backup);
  if (brokenLocation !== null) throw new BackupRefusedError(errors.invalid(brokenLocation));
  return backup;
}

/** Lets the user choose a file and validates it. Returns null if the picker is cancelled. */
export async function pickBackup({ files, pickers }: Services): Promise<Backup | null> {
  const file = await pickers.pickDocument();
  if (!file) return null;
  try {
    // A provider may report no size, so the copy's own size decides.
    const byteSize = (await files.getInfo(file.uri))?.byteSize ?? file.byteSize;
    if (byteSize > MAX_BACKUP_BYTE_SIZE) throw new BackupRefusedError(errors.tooLarge);
    return parseBackup(await files.readText(file.uri));
  } finally {
    await removePickedFiles(files, [file]);
  }
}
