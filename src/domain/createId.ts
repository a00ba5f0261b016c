import { nanoid } from "@reduxjs/toolkit";

/** Returns a random ID that is safe in a file name and in a route. */
export function createId(): string {
  return nanoid(16);
}
