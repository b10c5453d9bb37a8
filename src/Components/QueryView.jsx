import { useTranslation } from "react-i18next";
import { errorText } from "../Api/errors";
import FreshnessNotice from "./FreshnessNotice";
import StateView from "./StateView";

/** The last answer is of no use once the server says that the record has gone. */
export const hasData = query =>
    query.data !== undefined && !query.error?.isGone;

const describeLack = (queries, t) => {
    const failed = queries.filter(query => query.error);
    if (failed.length === 0) return { busy: true, title: t("state.loading") };

    const { error } = failed[0];
    if (error.isGone) {
        return {
            icon: "file-remove-outline",
            tone: "grey",
            title: t("state.gone"),
            hint: t("state.goneHint"),
        };
    }
    const action = {
        label: t("common.retry"),
        onPress: () => failed.forEach(query => query.refetch()),
    };
    return error.isUnreachable
        ? {
              icon: "cloud-off-outline",
              tone: "amber",
              title: t("state.neverFetched"),
              hint: t("state.neverFetchedHint"),
              action,
          }
        : {
              icon: "alert-circle-outline",
              tone: "red",
              title: t("state.failed"),
              hint: errorText(error),
              action,
          };
};

/** The one place that decides between loading, failed, offline, empty and the data. */
const QueryView = ({
    query,
    isEmpty,
    empty,
    compact,
    notice = true,
    children,
}) => {
    const { t } = useTranslation();
    const lacking = [query].flat().filter(each => !hasData(each));
    if (lacking.length > 0) {
        return <StateView compact={compact} {...describeLack(lacking, t)} />;
    }

    const data = Array.isArray(query)
        ? query.map(each => each.data)
        : query.data;
    return (
        <>
            {notice ? <FreshnessNotice query={query} /> : null}
            {isEmpty?.(data) ? (
                <StateView
                    compact={compact}
                    {...(empty ?? {
                        title: t("state.empty"),
                        hint: t("common.appearsAfterSync"),
                    })}
                />
            ) : (
                children(data)
            )}
        </>
    );
};

export default QueryView;
