/** "340 MB", "1.2 GB", in the decimal units that phones show. */
export default function formatBytes(bytes) {
  if (bytes < 999500) return `${Math.round(bytes / 1e3)} kB`;
  const [value, unit] = bytes < 999.5e6 ? [bytes / 1e6, "MB"] : [bytes / 1e9, "GB"];
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit}`;
}
