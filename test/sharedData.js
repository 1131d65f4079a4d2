const fs = require("node:fs");
const path = require("node:path");

const folder = path.resolve(__dirname, "../../shared/data");

/** Real photos and clips are not ours to ship, so they sit beside the checkout and may be absent. */
const hasSharedData = fs.existsSync(folder);
const NEEDS_SHARED_DATA = "needs ../shared/data";
const sharedData = (...parts) => path.join(folder, ...parts);

module.exports = { hasSharedData, NEEDS_SHARED_DATA, sharedData };
