import { createRoot } from "react-dom/client";
import App from "../src/App";
import { start as startCrashReports } from "../src/Device/crashReports";
import { keepUpToDate } from "./updates";
import "./page.css";

startCrashReports();
createRoot(document.getElementById("root")).render(<App />);
keepUpToDate();
