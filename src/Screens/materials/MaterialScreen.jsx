import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useActiveCompany } from "../../Api/companies";
import { useMaterial } from "../../Api/materials";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import Icon from "../../Components/Icon";
import MaterialAlertControls from "../../Components/MaterialAlertControls";
import QueryView from "../../Components/QueryView";
import RowGroup from "../../Components/RowGroup";
import ScrollBody from "../../Components/ScrollBody";
import StackScreen from "../../Components/StackScreen";
import Txt from "../../Components/Txt";
import { useRefresh } from "../../Components/useRefresh";
import { radius, shadow, space } from "../../Config/theme";
import Lots from "./Lots";
import MaterialFigures from "./MaterialFigures";
import RecentLines from "./RecentLines";
import SalesRate from "./SalesRate";
import Section from "./Section";
import StatePills from "./StatePills";
import StoreStock from "./StoreStock";
import { useCostHidden } from "./useCostHidden";

const Identity = ({ material, isCostHidden }) => {
    const { t } = useTranslation();
    return (
        <Card padded={false} style={styles.identity}>
            <View style={styles.words}>
                <StatePills stock={material} />
                <Txt heading selectable variant="heading">
                    {material.name}
                </Txt>
                {material.barcode ? (
                    <View style={styles.barcode}>
                        <Icon name="barcode" tone="muted" />
                        <Txt tone="muted">{t("materials.detail.barcode")}</Txt>
                        <Txt selectable face="figures" style={styles.code}>
                            {material.barcode}
                        </Txt>
                    </View>
                ) : null}
            </View>
            <Divider />
            <MaterialFigures material={material} isCostHidden={isCostHidden} />
        </Card>
    );
};

const Detail = ({ material, isCostHidden }) => {
    const { t } = useTranslation();
    const company = useActiveCompany();
    const shared = { company, material, isCostHidden };
    return (
        <>
            <Identity material={material} isCostHidden={isCostHidden} />
            <Section
                title={t("materials.detail.stores")}
                hint={t(
                    isCostHidden
                        ? "materials.costHidden"
                        : "materials.detail.marginHint",
                )}
            >
                <RowGroup>
                    {material.stores.map(store => (
                        <StoreStock
                            key={store.storeId}
                            store={store}
                            {...shared}
                        />
                    ))}
                </RowGroup>
            </Section>
            <Lots {...shared} />
            <SalesRate material={material} />
            {material.tracksStock ? (
                <MaterialAlertControls materialId={material.id} />
            ) : null}
            <RecentLines
                title={t("materials.detail.recentSales")}
                type="sale"
                lines={material.recentSales}
                material={material}
            />
            {isCostHidden ? null : (
                <RecentLines
                    title={t("materials.detail.recentPurchases")}
                    type="purchase"
                    lines={material.recentPurchases}
                    material={material}
                />
            )}
        </>
    );
};

const MaterialScreen = ({ route }) => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const material = useMaterial(route.params.materialId);
    const { isHidden, toggle } = useCostHidden();
    return (
        <StackScreen
            title={t("materials.detail.title")}
            actions={[toggle]}
            onRefresh={refresh}
        >
            <ScrollBody onRefresh={refresh}>
                <QueryView query={material}>
                    {data => <Detail material={data} isCostHidden={isHidden} />}
                </QueryView>
            </ScrollBody>
        </StackScreen>
    );
};

export default MaterialScreen;

const styles = StyleSheet.create({
    identity: {
        gap: space.sm,
        padding: space.sm,
        paddingTop: space.md,
        borderRadius: radius.feature,
        ...shadow.raised,
    },
    words: {
        gap: space.sm,
        paddingHorizontal: space.sm,
        paddingBottom: space.xs,
    },
    barcode: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    code: { flexShrink: 1, maxWidth: "100%" },
});
