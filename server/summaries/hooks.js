export { updateDailyTotals as onOperations } from "./dailyTotals.js";
