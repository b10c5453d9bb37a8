import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreferenceChanges, useWatches } from "../../Api/alertPreferences";
import { useActiveCompany } from "../../Api/companies";
import WatchSheet, {
    useWatchSummary,
} from "../../Components/Alerts/WatchSheet";
import Button from "../../Components/Button";
import ListRow from "../../Components/ListRow";
import QueryView from "../../Components/QueryView";
import RowGroup from "../../Components/RowGroup";
import SectionTitle from "../../Components/SectionTitle";
import AddWatchSheet from "./AddWatchSheet";
import RemovableList from "./RemovableList";

const Watches = ({ watches }) => {
    const { t } = useTranslation();
    const summaryOf = useWatchSummary();
    const { removeWatch } = usePreferenceChanges();
    const [edited, setEdited] = useState(null);
    const [isAdding, setAdding] = useState(false);
    const rows = watches.map(watch => ({
        id: watch.partyId,
        title: watch.name,
        hint: watch.isListed ? summaryOf(watch) : t("alerts.watch.unlisted"),
        removeLabel: t("alerts.watch.remove", { name: watch.name }),
        onPress: watch.isListed ? () => setEdited(watch) : undefined,
    }));
    return (
        <>
            <RemovableList
                rows={rows}
                emptyText={t("alerts.watch.none")}
                onRemove={removeWatch}
            />
            <Button
                kind="secondary"
                icon="plus"
                label={t("alerts.watch.add")}
                onPress={() => setAdding(true)}
            />
            {edited ? (
                <WatchSheet watch={edited} onClose={() => setEdited(null)} />
            ) : null}
            {isAdding ? (
                <AddWatchSheet
                    watches={watches}
                    onClose={() => setAdding(false)}
                />
            ) : null}
        </>
    );
};

const WatchesSection = () => {
    const { t } = useTranslation();
    const { isPremium } = useActiveCompany();
    const watches = useWatches();
    const hasPaused = watches.data?.items.length > 0;
    return (
        <>
            <SectionTitle title={t("alerts.watch.title")} />
            {isPremium ? (
                <QueryView compact notice={false} query={watches}>
                    {({ items }) => <Watches watches={items} />}
                </QueryView>
            ) : (
                <RowGroup>
                    <ListRow
                        icon="crown-outline"
                        tone="purple"
                        title={t("errors.premium_only")}
                        hint={t(
                            hasPaused
                                ? "alerts.watch.paused"
                                : "alerts.watch.premiumHint",
                        )}
                    />
                </RowGroup>
            )}
        </>
    );
};

export default WatchesSection;
