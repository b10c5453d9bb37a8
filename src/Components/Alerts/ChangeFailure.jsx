import { useTranslation } from "react-i18next";
import { errorText } from "../../Api/errors";
import Notice from "../Notice";

/** Why a change was not saved. Without an `error` it shows nothing. */
const ChangeFailure = ({ error }) => {
    const { t } = useTranslation();
    if (!error) return null;
    const text =
        error.code === "offline"
            ? t("alerts.needsConnection")
            : errorText(error);
    return <Notice tone="red" text={text} />;
};

export default ChangeFailure;
