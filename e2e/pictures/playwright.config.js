module.exports = { ...require("../screens/playwright.config"), testMatch: "takePictures.js", workers: 1 };
