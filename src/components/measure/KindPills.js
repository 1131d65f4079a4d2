import { useState } from "react";
import { KINDS } from "../../measure/kinds";
import { ANGLE_COLORS, LINE_COLORS } from "../../overlay/palette";
import { useMeasure, useMeasureStore } from "../../state/measure/MeasureContext";
import { knownView, selected } from "../../state/measure/selectors";
import NamedChooserModal from "../named/NamedChooserModal";
import Pills from "../ui/Pills";
import Glyph from "./Glyph";

const plain = (kind, color) => ({
  value: kind,
  label: KINDS[kind].title,
  color,
  glyph: (ink) => <Glyph name={kind} color={ink} />,
});

const OPTIONS = [
  plain("angle", ANGLE_COLORS[0]),
  plain("consecutive", ANGLE_COLORS[1]),
  plain("tilt", LINE_COLORS[0]),
  {
    value: "named",
    label: "Named",
    name: "Named measurement",
    color: LINE_COLORS[2],
    glyph: (ink) => <Glyph name="named" color={ink} />,
  },
];

export default function KindPills({ disabled }) {
  const store = useMeasureStore();
  const { actions } = store.getState();
  const value = useMeasure((state) => (selected(state).name ? "named" : selected(state).kind));
  const [chooser, setChooser] = useState(null);

  const onChange = (kind) =>
    kind === "named" ? setChooser({ view: knownView(store.getState()) }) : actions.chooseKind(kind);
  function onChoose(choice) {
    setChooser(null);
    actions.startNamed(choice);
    actions.fillNamed();
  }

  return (
    <>
      <Pills label="Kind of measurement" options={OPTIONS} value={value} disabled={disabled} onChange={onChange} />
      {chooser && <NamedChooserModal view={chooser.view} onChoose={onChoose} onClose={() => setChooser(null)} />}
    </>
  );
}
