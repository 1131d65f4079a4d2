export const DISCLAIMER = "Angles depend on the camera viewpoint and are not a diagnosis.";
