/** The build has no base URL for the wallpaper pack. */
export class PackUrlMissingError extends Error {
  override name = "PackUrlMissingError";
}

/** The manifest is malformed, or a downloaded file differs from its manifest entry. */
export class InvalidPackError extends Error {
  override name = "InvalidPackError";
}
