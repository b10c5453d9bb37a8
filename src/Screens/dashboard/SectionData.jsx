import { useTranslation } from "react-i18next";
import { coveredPart } from "../../../core/coverage";
import QueryView from "../../Components/QueryView";
import { useIsOnline } from "../../stores/connection";

/** A card's list for a period. An empty one says whether nothing happened or nothing synced. */
const SectionData = ({
    query,
    period,
    coverage,
    icon,
    emptyTitle,
    children,
}) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isCovered = coverage && coveredPart(period, coverage);
    return (
        <QueryView
            compact
            // Being offline is said once, above the tiles.
            notice={isOnline && query.isError}
            query={query}
            isEmpty={({ items }) => items.length === 0}
            empty={{
                icon,
                title: isCovered ? emptyTitle : t("dashboard.charts.empty"),
            }}
        >
            {children}
        </QueryView>
    );
};

export default SectionData;
