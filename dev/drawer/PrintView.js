import { useStore } from "zustand";
import { simulation } from "../simulation";

function openPrintView(report) {
  const view = window.open(URL.createObjectURL(report));
  view.addEventListener("load", () => view.print());
}

/** The latest report in the browser's print dialog, which can save the PDF that a phone would make. */
export default function PrintView() {
  const report = useStore(simulation, (state) => state.lastReport);
  if (!report) return <p>Share a PDF first. A browser downloads it as HTML, and prints it from here.</p>;
  return <button onClick={() => openPrintView(report)}>Print the last report</button>;
}
