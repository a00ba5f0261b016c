/** Sets the IANA time zone of `Date` and `Intl` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  process.env.TZ = timeZone;
}
