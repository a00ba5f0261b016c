import { readdirSync } from "node:fs";
import path from "node:path";

import { api } from "./api";

const SOURCE_DIRECTORY = path.resolve(__dirname, "..");

it("has no endpoint name that two modules define", () => {
  const injectEndpoints = api.injectEndpoints.bind(api);
  const spy = jest
    .spyOn(api, "injectEndpoints")
    .mockImplementation((options) => injectEndpoints({ ...options, overrideExisting: "throw" }));
  const modulePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" }).filter(
    (modulePath) => path.basename(modulePath) === "queries.ts",
  );

  for (const modulePath of modulePaths) require(path.join(SOURCE_DIRECTORY, modulePath));

  expect(spy).toHaveBeenCalledTimes(modulePaths.length);
});
