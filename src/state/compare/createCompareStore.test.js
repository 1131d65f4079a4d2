import fc from "fast-check";
import createCompareStore, { workOn } from "./createCompareStore";

const itemsOf = ([left, right]) => ({ left: { photo: { id: left } }, right: { photo: { id: right } } });

test("what is set for two photos never reaches another two, and waits for their return", () => {
  const twoPhotos = fc.shuffledSubarray(["a", "b", "c"], { minLength: 2, maxLength: 2 });
  const step = fc.record({ ids: twoPhotos, unpair: fc.boolean(), size: fc.option(fc.constantFrom(0.9, 1.1)) });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const store = createCompareStore();
      const expected = {};
      for (const { ids, unpair, size } of steps) {
        const items = itemsOf(ids);
        const own = (expected[ids] ??= { pairings: {}, selected: null, size: 1 });
        if (unpair) store.getState().pair(items, "knee", (own.pairings.knee = { rightId: null }));
        if (size) store.getState().resize(items, (own.size = size));
        expect(workOn(store.getState(), items)).toEqual(own);
      }
    }),
  );
});

test("a swap keeps the pairs, and the photos' sizes against each other", () => {
  const store = createCompareStore();
  const { pair, resize, swap } = store.getState();
  const items = itemsOf(["a", "b"]);
  pair(items, "knee", { rightId: "hip" });
  resize(items, 1.25);
  swap(items);
  expect(workOn(store.getState(), itemsOf(["b", "a"]))).toMatchObject({
    pairings: { hip: { rightId: "knee" } },
    size: 0.8,
  });
});
