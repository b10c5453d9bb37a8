import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreferenceChanges, useWatches } from "../Api/alertPreferences";
import { useActiveCompany } from "../Api/companies";
import { errorText } from "../Api/errors";
import ChangeFailure from "./Alerts/ChangeFailure";
import WatchSheet, { useWatchSummary } from "./Alerts/WatchSheet";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";
import SwitchRow from "./SwitchRow";

const PremiumToggle = ({ partyId }) => {
    const { t } = useTranslation();
    const summaryOf = useWatchSummary();
    const { data, error } = useWatches();
    const { saveWatch, removeWatch } = usePreferenceChanges();
    const [isEditing, setEditing] = useState(false);
    const toggling = useMutation({
        mutationFn: isOn =>
            isOn ? saveWatch({ partyId }) : removeWatch(partyId),
    });
    const watch = data?.items.find(item => item.partyId === partyId);
    return (
        <>
            <RowGroup>
                <SwitchRow
                    icon="bell-ring-outline"
                    tone="purple"
                    title={t("alerts.watch.toggle")}
                    hint={!data && error ? errorText(error) : undefined}
                    value={
                        toggling.isPending ? toggling.variables : Boolean(watch)
                    }
                    disabled={!data}
                    onChange={isOn =>
                        toggling.isPending || toggling.mutate(isOn)
                    }
                />
                {watch ? (
                    <ListRow
                        icon="tune-variant"
                        tone="purple"
                        title={t("alerts.watch.when")}
                        hint={summaryOf(watch)}
                        onPress={() => setEditing(true)}
                    />
                ) : null}
            </RowGroup>
            <ChangeFailure error={toggling.error} />
            {isEditing && watch ? (
                <WatchSheet watch={watch} onClose={() => setEditing(false)} />
            ) : null}
        </>
    );
};

/** "Alert on change" for a party. Only premium companies have it. */
const WatchToggle = ({ partyId }) =>
    useActiveCompany().isPremium ? (
        <PremiumToggle key={partyId} partyId={partyId} />
    ) : null;

export default WatchToggle;
