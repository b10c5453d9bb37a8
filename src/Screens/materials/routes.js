import { fetchMaterialsAhead } from "../../Api/materials";
import MaterialScreen from "./MaterialScreen";
import MaterialsScreen from "./MaterialsScreen";

export default {
    tab: {
        name: "Materials",
        path: "materials",
        label: "tabs.materials",
        icon: "package-variant",
        activeIcon: "package-variant-closed",
        component: MaterialsScreen,
    },
    screens: [
        {
            name: "Material",
            path: "materials/:materialId",
            component: MaterialScreen,
        },
    ],
    fetchAhead: fetchMaterialsAhead,
};
