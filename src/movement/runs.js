/** The unbroken stretches of `items` that pass `test`. */
export default function runsOf(items, test) {
  const runs = [[]];
  for (const item of items) {
    if (test(item)) runs[runs.length - 1].push(item);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}
