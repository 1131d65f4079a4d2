import { useState } from "react";
import { useApp } from "../AppContext";
import useChangeLinks from "../change/useChangeLinks";

const NOT_PICKING = { picking: false, first: null };

/** A tap on a chart's point opens its photo. While `picking`, two taps open Compare instead. */
export default function usePointPicking() {
  const { haptics } = useApp().device;
  const links = useChangeLinks();
  const [{ picking, first }, setState] = useState(NOT_PICKING);

  function press(point) {
    haptics.light();
    if (!picking) return links.open(point.photo, point.measurement);
    if (!first || first.photo.id === point.photo.id)
      return setState({ picking, first: first === point ? null : point });
    setState(NOT_PICKING);
    return links.compare(first.photo, point.photo);
  }

  return { picking, first, press, toggle: () => setState({ picking: !picking, first: null }) };
}
