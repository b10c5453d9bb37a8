export {
    closeMonths as afterSync,
    tallySales as onOperations,
} from "./salesTallies.js";
