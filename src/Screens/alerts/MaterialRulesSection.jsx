import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
    useMaterialRules,
    usePreferenceChanges,
} from "../../Api/alertPreferences";
import QueryView from "../../Components/QueryView";
import SectionTitle from "../../Components/SectionTitle";
import { useFormat } from "../../Components/useFormat";
import RemovableList from "./RemovableList";

const Rules = ({ rules }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const { saveRule } = usePreferenceChanges();

    const rowOf = ({ materialId, name }, removeKey) => {
        // A rule that was just saved has no name until the list is fetched again.
        const title =
            name === null
                ? t("alerts.material.unlisted", { id: materialId })
                : (name ?? materialId);
        return {
            id: materialId,
            title,
            removeLabel: t(removeKey, { name: title }),
            onPress: name
                ? () => navigation.navigate("Material", { materialId })
                : undefined,
        };
    };
    const muted = rules
        .filter(rule => rule.muted)
        .map(rule => rowOf(rule, "alerts.material.unmute"));
    const minimums = rules
        .filter(rule => rule.minimum !== null)
        .map(rule => ({
            ...rowOf(rule, "alerts.material.clearMinimum"),
            hint: t("alerts.material.lowAt", {
                qty: format.quantity(rule.minimum),
            }),
        }));

    return (
        <>
            <RemovableList
                rows={muted}
                emptyText={t("alerts.material.noneMuted")}
                onRemove={materialId => saveRule({ materialId, muted: false })}
            />
            {minimums.length > 0 ? (
                <>
                    <SectionTitle title={t("alerts.material.minimums")} />
                    <RemovableList
                        rows={minimums}
                        onRemove={materialId =>
                            saveRule({ materialId, minimum: null })
                        }
                    />
                </>
            ) : null}
        </>
    );
};

const MaterialRulesSection = () => {
    const { t } = useTranslation();
    return (
        <>
            <SectionTitle title={t("alerts.material.muted")} />
            <QueryView compact notice={false} query={useMaterialRules()}>
                {({ items }) => <Rules rules={items} />}
            </QueryView>
        </>
    );
};

export default MaterialRulesSection;
