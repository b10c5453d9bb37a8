import { fetchOperationsAhead } from "../../Api/operations";
import OperationScreen from "./OperationScreen";
import OperationsScreen from "./OperationsScreen";

export default {
    screens: [
        { name: "Operations", path: "operations", component: OperationsScreen },
        {
            name: "Operation",
            path: "operations/:operationId",
            component: OperationScreen,
        },
    ],
    fetchAhead: fetchOperationsAhead,
};
