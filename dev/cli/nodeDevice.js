import { createPose } from "../../src/pose/blazePose/createPose";
import { loadModel } from "./node/loadModel";
import { pixels } from "./node/pixels";

/** The pixel and pose services for command-line tools and tests. Their URIs are file paths. */
export const createNodeDevice = () => ({ pixels, pose: createPose({ pixels, loadModel }) });
