import { CAUTION_PADDING } from "./findings";
import { TRENDS } from "./trendCharts";
import { TABLE_GAP } from "./valueTables";
import { STRIP_GAP } from "./viewStrip";

export default `
.changed, .held { color: var(--accent); font-weight: 700 }
.otherMethod { color: #92400E }
.answers dd { font-size: 15px; line-height: 20px; font-weight: 700 }
.cautions { padding: ${CAUTION_PADDING}px; border-radius: 6px; background: #FEF3C7 }
.cautions * { color: #92400E }
.views { display: flex; gap: ${STRIP_GAP}px }
.views h2 { width: 0; min-width: 100%; white-space: nowrap; overflow: hidden; color: var(--ink) }

.values { display: grid; gap: ${TABLE_GAP}px 20px; align-items: start; font-size: 10.5px; line-height: 1 }
.values.columns-2 { grid-template-columns: 1fr 1fr }
.values.columns-2, .values.tight { font-size: 10px }
.values > p { grid-column: 1 / -1; font-size: 10px }
.values table { table-layout: fixed }
.values td { height: var(--row); white-space: nowrap }
.values b { font-weight: 600 }
.values small { display: block; margin-top: 2px; font-size: 9px; color: var(--muted) }
.values small:empty { display: none }
.values td:first-child { padding-left: 20px }
.values .section { width: 168px; color: var(--ink) }
.values.columns-2 .section { width: 156px }
.values .slack { width: 34px }
.values .now { width: 164px }
.values .change { width: 208px }
.disc {
  float: left; width: 14px; height: 14px; margin: -2px 6px -2px -20px; border: 1.5px solid; border-radius: 50%;
  background: black; color: white; font-size: 8px; font-style: normal; font-weight: 700;
  display: flex; align-items: center; justify-content: center;
}
.tight .disc { height: 12px; margin: -1px 6px -1px -20px; border-radius: 6px }

.trends { display: flex; flex-wrap: wrap; gap: ${TRENDS.rowGap}px ${TRENDS.gap}px }
.trends h3 { height: ${TRENDS.title}px; padding-top: 4px; border-top: 1px solid var(--ink); font-size: 11px }
.trends p { height: ${TRENDS.key / 2}px; display: flex; align-items: center; gap: 3px; font-size: 8.5px; white-space: nowrap }
.trends .since { padding-left: 21px }`;
