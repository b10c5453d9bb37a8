import { useTranslation } from "react-i18next";
import Notice from "./Notice";

/** Says that a list from `useStoredSearch` may be missing matches. */
const StoredSearchNotice = ({ list: { storedCount } }) => {
    const { t } = useTranslation();
    return storedCount === undefined ? null : (
        <Notice
            icon="magnify"
            text={t("operations.storedSearch", { number: storedCount })}
        />
    );
};

export default StoredSearchNotice;
