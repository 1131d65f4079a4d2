// On a desktop the page shrinks to a phone. This runs before React Native first reads the window's size.
const PHONE = { width: 390, height: 844 };
const MARGIN = 16;

const onDesktop = matchMedia("(pointer: fine) and (orientation: landscape) and (min-width: 1200px)").matches;

if (onDesktop && !new URLSearchParams(location.search).has("fill")) {
  const screen = Object.assign(new EventTarget(), PHONE, { scale: 1 });
  const fit = () => {
    screen.height = Math.min(PHONE.height, innerHeight - 2 * MARGIN);
    Object.assign(document.body.style, { width: `${screen.width}px`, height: `${screen.height}px` });
    screen.dispatchEvent(new Event("resize"));
  };
  Object.defineProperty(window, "visualViewport", { value: screen });
  document.documentElement.classList.add("framed");
  addEventListener("resize", fit);
  fit();
}
