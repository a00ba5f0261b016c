import fc from "fast-check";

import { createTestPhone } from "../../test/support/testPhone";
import type { Order } from "../domain/fields";
import type { Source } from "../domain/theme";
import { createWallpaper } from "../domain/wallpaper";
import { insertCategory } from "./categories";
import type { Database } from "./database";
import { appendListItems, insertList } from "./lists";
import { advancePicks, listNextWallpapers } from "./picks";
import { openStorage } from "./storage";
import { deleteWallpaperRows, insertWallpapers } from "./wallpapers";

const SEED = 20_270_503;

let database: Database;
let sourceCount = 0;

beforeAll(async () => {
  ({ database } = await openStorage((await createTestPhone()).services));
});

/** A category and a list with the same ID and the same items. */
function createSource(sourceType: Source["sourceType"], order: Order) {
  const sourceId = `source${(sourceCount += 1)}`;
  const query = { sourceType, sourceId, order, includesLive: true };
  const category = { bundled: false, pro: false, downloadState: "none", assetCount: 0 } as const;
  insertCategory(database, { ...category, id: sourceId, name: sourceId });
  insertList(database, { id: sourceId, name: sourceId, mode: order });
  let itemCount = 0;

  return {
    addItem(): string {
      const id = `${sourceId}-${(itemCount += 1)}`;
      const file = {
        uri: id,
        thumbUri: id,
        width: 1,
        height: 1,
        createdAt: "2027-05-03T08:00:00Z",
      };
      insertWallpapers(database, [
        createWallpaper({
          ...file,
          id,
          title: id,
          kind: "static",
          origin: "user",
          categoryId: sourceId,
        }),
      ]);
      appendListItems(database, sourceId, [id]);
      return id;
    },
    pick(): string | undefined {
      const ids = listNextWallpapers(database, query, 1).map(({ id }) => id);
      advancePicks(database, query, ids);
      return ids[0];
    },
  };
}

/** A number removes the item at that index, modulo the item count. */
const stepsArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom("add", "pick"),
    fc.constantFrom("add", "pick", "pick"),
    fc.constant("pick"),
    fc.nat(),
  ),
  { minLength: 20, maxLength: 80 },
);

/** Runs random edits and picks, and reports each pick with the items present at that time. */
function runSteps(
  source: ReturnType<typeof createSource>,
  steps: (string | number)[],
  onPick: (pickedId: string | undefined, itemIds: string[]) => void,
): void {
  const itemIds = [source.addItem(), source.addItem(), source.addItem()];
  for (const step of steps) {
    if (step === "add") itemIds.push(source.addItem());
    else if (typeof step === "number")
      deleteWallpaperRows(database, itemIds.splice(step % itemIds.length, 1));
    else onPick(source.pick(), itemIds);
  }
}

describe.each(["category", "list"] as const)("a %s", (sourceType) => {
  it("is picked in order and wraps, through edits", () => {
    const getSequence = (id: string): number => Number(id.split("-")[1]);
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        let lastSequence = 0;
        runSteps(createSource(sourceType, "ordered"), steps, (pickedId, itemIds) => {
          expect(pickedId).toBe(itemIds.find((id) => getSequence(id) > lastSequence) ?? itemIds[0]);
          if (pickedId) lastSequence = getSequence(pickedId);
        });
      }),
      { seed: SEED, numRuns: 40 },
    );
  });

  it("shows every item once before any repeats, through edits", () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const shownIds = new Set<string | undefined>();
        runSteps(createSource(sourceType, "random"), steps, (pickedId, itemIds) => {
          if (itemIds.length === 0) return;
          if (itemIds.every((id) => shownIds.has(id))) shownIds.clear();
          expect(shownIds).not.toContain(pickedId);
          shownIds.add(pickedId);
        });
      }),
      { seed: SEED, numRuns: 40 },
    );
  });

  it("never shows one of several items twice in a row", () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        let previousId: string | undefined;
        runSteps(createSource(sourceType, "random"), steps, (pickedId, itemIds) => {
          if (itemIds.length > 1) expect(pickedId).not.toBe(previousId);
          previousId = pickedId ?? previousId;
        });
      }),
      { seed: SEED, numRuns: 40 },
    );
  });
});
