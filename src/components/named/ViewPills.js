import { VIEWS } from "../../measure/named/views";
import Pills from "../ui/Pills";
import BodyPicture from "./BodyPicture";

const HEAD = { x: 0, y: 13, side: 30 };

const OPTIONS = Object.entries(VIEWS).map(([view, { title, short }]) => ({
  value: view,
  label: short,
  name: `${title} view`,
  glyph: () => <BodyPicture view={view} frame={HEAD} size={26} />,
}));

/** Which side of the body the camera sees. Each pill shows a head turned that way. */
export default function ViewPills(props) {
  return <Pills label="View" options={OPTIONS} {...props} />;
}
