const viewOf = ({ measurement }) => measurement.view;

/**
 * The photos behind two values, as `[earlier, later]` pairs of `{ measurement, photo }` in which a view meets itself.
 * Where they have no view in common, opposite ones are paired.
 */
export function photoPairs(earlier, later) {
  const [then, now] = [earlier, later].map(({ sources, setAside }) => [...sources, ...setAside]);
  const alike = now.flatMap((one) =>
    then.filter((other) => viewOf(other) === viewOf(one)).map((other) => [other, one]),
  );
  return alike.length > 0 ? alike : [[then[0], now[0]]];
}
