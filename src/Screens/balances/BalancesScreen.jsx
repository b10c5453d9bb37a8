import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Gutter from "../../Components/Gutter";
import Segments from "../../Components/Segments";
import TabScreen from "../../Components/TabScreen";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import PartyList from "./PartyList";
import Summary from "./Summary";

const SEGMENTS = ["clients", "suppliers", "summary"];
const KIND_OF = { clients: "client", suppliers: "supplier" };

const BalancesScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const refresh = useRefresh();
    const segment = SEGMENTS.includes(params?.segment)
        ? params.segment
        : SEGMENTS[0];
    return (
        <TabScreen title={t("tabs.balances")} onRefresh={refresh}>
            <Gutter style={styles.bar}>
                <Segments
                    label={t("tabs.balances")}
                    options={SEGMENTS.map(value => ({
                        value,
                        label: t(`balances.segments.${value}`),
                    }))}
                    value={segment}
                    onChange={next => navigation.setParams({ segment: next })}
                />
            </Gutter>
            {segment === "summary" ? (
                <Summary />
            ) : (
                <PartyList key={segment} kind={KIND_OF[segment]} />
            )}
        </TabScreen>
    );
};

export default BalancesScreen;

const styles = StyleSheet.create({
    bar: { paddingTop: 12, paddingBottom: space.xs },
});
