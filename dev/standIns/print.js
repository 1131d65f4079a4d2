import { print as phonePrint } from "../../src/device/print";
import { simulation } from "../simulation";
import { blobAt, files } from "./files";

/** A page cannot make a PDF, so the report stays HTML. The dev drawer opens the latest in the print dialog. */
export const print = {
  ...phonePrint,

  async toFile(html) {
    const uri = await files.writeTemporary("report.html", html);
    simulation.setState({ lastReport: new Blob([await blobAt(uri)], { type: "text/html" }) });
    return uri;
  },
};
