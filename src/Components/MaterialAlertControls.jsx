import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    useMaterialRules,
    usePreferenceChanges,
} from "../Api/alertPreferences";
import AmountsSheet from "./Alerts/AmountsSheet";
import ChangeFailure from "./Alerts/ChangeFailure";
import ListRow from "./ListRow";
import QueryView from "./QueryView";
import RowGroup from "./RowGroup";
import SwitchRow from "./SwitchRow";
import { useFormat } from "./useFormat";

const Controls = ({ rule }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { saveRule } = usePreferenceChanges();
    const [isEditing, setEditing] = useState(false);
    const save = changes =>
        saveRule({ materialId: rule.materialId, ...changes });
    const muting = useMutation({ mutationFn: muted => save({ muted }) });
    const title = t("alerts.material.minimum");
    return (
        <>
            <RowGroup>
                <ListRow
                    icon="arrow-collapse-down"
                    tone="amber"
                    title={title}
                    hint={
                        rule.minimum === null
                            ? t("alerts.material.noMinimum")
                            : t("alerts.material.lowAt", {
                                  qty: format.quantity(rule.minimum),
                              })
                    }
                    onPress={() => setEditing(true)}
                />
                <SwitchRow
                    icon="bell-off-outline"
                    tone="grey"
                    title={t("alerts.material.mute")}
                    hint={t("alerts.material.muteHint")}
                    value={muting.isPending ? muting.variables : rule.muted}
                    onChange={muted => muting.isPending || muting.mutate(muted)}
                />
            </RowGroup>
            <ChangeFailure error={muting.error} />
            {isEditing ? (
                <AmountsSheet
                    title={title}
                    about={t("alerts.material.minimumAbout")}
                    fields={[
                        {
                            name: "minimum",
                            label: t("alerts.material.minimumField"),
                        },
                    ]}
                    values={rule}
                    onSave={save}
                    onClose={() => setEditing(false)}
                />
            ) : null}
        </>
    );
};

/** The member's own minimum for a material, and its mute switch. */
const MaterialAlertControls = ({ materialId }) => (
    <QueryView compact notice={false} query={useMaterialRules()}>
        {({ items }) => (
            <Controls
                key={materialId}
                rule={
                    items.find(rule => rule.materialId === materialId) ?? {
                        materialId,
                        minimum: null,
                        muted: false,
                    }
                }
            />
        )}
    </QueryView>
);

export default MaterialAlertControls;
