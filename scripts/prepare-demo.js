import { installAndBuild } from "./run.js";

installAndBuild();
