import { useEffect, useState } from "react";
import { useApp } from "../AppContext";
import createMeasureStore from "./createMeasureStore";
import { MeasureContext } from "./MeasureContext";

/** Keeps one photo's work in progress while it is open. The photo's own fields, such as its level, follow storage. */
export default function MeasureProvider({ photo, children, ...start }) {
  const { ids } = useApp().device;
  const [store] = useState(() => createMeasureStore({ ...start, photo, createId: ids.create }));
  useEffect(() => store.setState({ photo }), [store, photo]);
  return <MeasureContext value={store}>{children}</MeasureContext>;
}
