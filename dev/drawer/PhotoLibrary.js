import { useStore } from "zustand";
import { simulation } from "../simulation";

/** What "Export to Photos" has added since the page was loaded. */
export default function PhotoLibrary() {
  const photos = useStore(simulation, (state) => state.photoLibrary);
  if (photos.length === 0) return <p>The photo library is empty.</p>;
  return photos.map(({ name, url }) => (
    <a key={url} href={url} download={name}>
      <img src={url} alt="" height={48} /> {name}
    </a>
  ));
}
