import { createHash } from "node:crypto";

import { getMd5 } from "./md5";

it.each([0, 1, 55, 56, 64, 100_000])("matches Node's MD5 of %i bytes", (byteSize) => {
  const bytes = Uint8Array.from({ length: byteSize }, (_, index) => index * 31);

  expect(getMd5(bytes)).toBe(createHash("md5").update(bytes).digest("hex"));
});
