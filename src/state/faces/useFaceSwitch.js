import { useState } from "react";
import useCoverFaces from "./useCoverFaces";

/** "Cover faces" as a switch. `covers` is undefined until the user has turned it on and approved them. */
export default function useFaceSwitch(photos) {
  const { reviewCovers } = useCoverFaces();
  const [covers, setCovers] = useState();
  return {
    covers,
    possible: photos.every(({ uri }) => uri),
    toggle: async () => setCovers(covers ? undefined : await reviewCovers(photos)),
  };
}
