import { fetchBalancesAhead } from "../../Api/balances";
import BalancesScreen from "./BalancesScreen";
import BucketScreen from "./BucketScreen";
import LedgerScreen from "./LedgerScreen";

export default {
    tab: {
        name: "Balances",
        path: "balances",
        label: "tabs.balances",
        icon: "wallet-outline",
        activeIcon: "wallet",
        component: BalancesScreen,
    },
    screens: [
        { name: "Ledger", path: "ledger/:partyId", component: LedgerScreen },
        { name: "AgeingBucket", path: "ageing", component: BucketScreen },
    ],
    fetchAhead: fetchBalancesAhead,
};
