// Muted, so that the app's coloured lines stand out against the figure.
export const SKIN = { light: "#EDBB98", shade: "#C98B69", line: "#A96C4E" };
export const FAR_SKIN = { light: "#DFAA87", shade: "#C18563", line: "#A1664A" };
export const SHIRT = { light: "#6F93AE", shade: "#486A87", line: "#385570" };
export const SHORTS = { light: "#363D4C", shade: "#1D222D", line: "#151922" };
export const HAIR = { light: "#54362A", shade: "#33201A", line: "#271813" };
export const HAIR_SHINE = "#87593F";
export const SEAM = "#596377";
export const GLOW = "#FFE4CC";
export const LIPS = { upper: "#B5635A", lower: "#CB7B6F", line: "#8A453F" };
export const BLUSH = "#E0806C";
export const EYE = { white: "#FAF4EE", iris: "#5B3D2A", lash: "#271813" };
export const STICKER = "#B4F02E";
