import IconButton from "../ui/IconButton";

export const NUDGES = [
  { name: "left", label: "Move left", icon: "arrow-back", dx: -1, dy: 0 },
  { name: "up", label: "Move up", icon: "arrow-up", dx: 0, dy: -1 },
  { name: "down", label: "Move down", icon: "arrow-down", dx: 0, dy: 1 },
  { name: "right", label: "Move right", icon: "arrow-forward", dx: 1, dy: 0 },
];

/** Four arrows for a row, each of which moves a point by one pixel: `onNudge(dx, dy)`. */
export default function NudgePad({ color, onNudge }) {
  return NUDGES.map(({ name, label, icon, dx, dy }) => (
    <IconButton key={name} label={label} icon={icon} tone="plain" color={color} onPress={() => onNudge(dx, dy)} />
  ));
}
