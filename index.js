// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import app from "./app.json";
import App from "./src/App";
import { start as startCrashReports } from "./src/Device/crashReports";

startCrashReports();
AppRegistry.registerComponent(app.name, () => App);
