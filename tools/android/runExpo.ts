import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Runs the Expo CLI in the foreground. Rejects unless it exits with 0. */
export async function runExpo(args: string[], cwd = PROJECT_DIRECTORY): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    stdio: "inherit",
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with ${exitCode}`);
}
