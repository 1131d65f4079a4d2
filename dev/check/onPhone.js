import { device } from "../../src/device";
import startCheck from "./index";

startCheck(device);
