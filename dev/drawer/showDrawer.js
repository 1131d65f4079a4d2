import { createRoot } from "react-dom/client";
import Drawer from "./Drawer";

// Its own React root, so that the drawer is no part of the app's screens.
const root = createRoot(document.getElementById("drawer"));

export default function showDrawer(app) {
  root.render(<Drawer app={app} />);
}
