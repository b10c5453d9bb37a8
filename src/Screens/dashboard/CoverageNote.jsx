import { useTranslation } from "react-i18next";
import Notice from "../../Components/Notice";
import { useFormat } from "../../Components/useFormat";

/** Says which days of a period have no data, so that a small total is not misread. */
const CoverageNote = ({ period, coverage: { firstDay, lastDay } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const gaps = [
        period.from < firstDay &&
            t("dashboard.gaps.notStarted", { day: format.day(firstDay) }),
        period.to > lastDay &&
            t("dashboard.gaps.notReached", { day: format.day(lastDay) }),
    ].filter(Boolean);
    return gaps.length > 0 ? <Notice text={gaps.join(" ")} /> : null;
};

export default CoverageNote;
