import { greatest, least } from "d3-array";
import { VIEWS } from "../measure/named/views";

/** For each view that the charts hold two or more photos of, the `first` and the `latest` of them. */
export function thenAndNow(charts) {
  const points = charts.flatMap(({ series }) => series.flatMap((one) => one.points));
  return Object.keys(VIEWS)
    .map((view) => {
      const own = points.filter(({ measurement }) => measurement.view === view);
      return { view, first: least(own, ({ x }) => x)?.photo, latest: greatest(own, ({ x }) => x)?.photo };
    })
    .filter(({ first, latest }) => first?.id !== latest?.id);
}
