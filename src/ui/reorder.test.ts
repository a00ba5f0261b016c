import fc from "fast-check";
import { getIndexAfterMove, moveItem } from "./reorder";

test("the indexes shown during a drag are those of the dropped order", () => {
  const items = ["a", "b", "c", "d", "e", "f"];
  const indexes = fc.nat(items.length - 1);
  fc.assert(
    fc.property(indexes, indexes, (fromIndex, toIndex) => {
      const droppedItems = moveItem(items, fromIndex, toIndex);
      const shownIndexes = items.map((_, index) =>
        getIndexAfterMove(index, { fromIndex, toIndex }),
      );
      expect(shownIndexes).toEqual(items.map((item) => droppedItems.indexOf(item)));
    }),
    { seed: 1 },
  );
});
