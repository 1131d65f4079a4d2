export const DISCLAIMER = "Angles depend on camera viewpoint and are not a diagnosis.";
