import { readdirSync } from "node:fs";
import path from "node:path";

export interface ModuleEntries<Entry> {
  moduleName: string;
  entries: Entry[];
}

/**
 * Reads the array `exportName` from each module of a directory. With `filters`, it keeps the
 * entries whose "<module name>/<entry name>" contains one of them.
 */
export function discoverEntries<Entry extends { name: string }>(
  directory: string,
  exportName: string,
  filters: readonly string[],
): ModuleEntries<Entry>[] {
  const modules = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".ts"))
    .map((fileName) => {
      const moduleName = path.basename(fileName, ".ts");
      const exports = require(path.join(directory, fileName)) as Record<
        string,
        Entry[] | undefined
      >;
      const isSelected = ({ name }: Entry): boolean =>
        filters.length === 0 || filters.some((filter) => `${moduleName}/${name}`.includes(filter));
      return { moduleName, entries: (exports[exportName] ?? []).filter(isSelected) };
    })
    .filter(({ entries }) => entries.length > 0);
  if (modules.length === 0) throw new Error(`No ${exportName} match "${filters.join('" or "')}"`);
  return modules;
}
