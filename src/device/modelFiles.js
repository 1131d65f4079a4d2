// scripts/copyRuntimeFiles.js puts these in place.
export const MODEL_FILES = {
  detector: require("../../assets/models/pose_detector.tflite"),
  full: require("../../assets/models/pose_full.tflite"),
  heavy: require("../../assets/models/pose_heavy.tflite"),
};
