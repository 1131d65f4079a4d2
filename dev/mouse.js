/** Only the left button stands for a finger, and a trackpad's pinch zooms the photo under it, not the page. */
export default function limitMouseToFingers() {
  const root = document.getElementById("root");
  root.addEventListener("pointerdown", (event) => event.button !== 0 && event.stopPropagation(), { capture: true });
  root.addEventListener("wheel", (event) => event.ctrlKey && event.preventDefault(), { passive: false });
}
