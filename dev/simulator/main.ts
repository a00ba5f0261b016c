// `npm run --silent simulate -- scenario.json`. docs/testing.md describes the format.
import "../node/registerAssets";

import { readFile } from "node:fs/promises";
import path from "node:path";

import { getErrorMessage } from "../../src/domain/errors";
import { runScenario } from "./runScenario";
import { parseScenarioFile } from "./scenario";

async function simulate(args: string[]): Promise<void> {
  const [filePath] = args;
  if (!filePath || args.length > 1) throw new Error("Usage: npm run simulate -- <scenario.json>");
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? "", filePath));
  const result = await runScenario(parseScenarioFile(bytes));
  console.log(JSON.stringify(result, null, 2));
}

simulate(process.argv.slice(2)).catch((cause: unknown) => {
  console.error(getErrorMessage(cause));
  process.exitCode = 1;
});
