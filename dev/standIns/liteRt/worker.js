import { serveModel } from "./serveModel.mjs";

serveModel(self);
