import { useTranslation } from "react-i18next";
import { DASHBOARD_PERIODS } from "../../../core/periods";
import Chips from "../../Components/Chips";

/** On another day than today, no chip is chosen and the first one leads back. */
const PeriodChips = ({ value, isOtherDay, onChange }) => {
    const { t } = useTranslation();
    const options = DASHBOARD_PERIODS.map(name =>
        name === "day" && isOtherDay
            ? {
                  value: name,
                  label: t("dashboard.backToToday"),
                  icon: "calendar-today",
              }
            : { value: name, label: t(`dashboard.periods.${name}`) },
    );
    return (
        <Chips
            label={t("dashboard.period")}
            options={options}
            value={isOtherDay ? null : value}
            onChange={onChange}
        />
    );
};

export default PeriodChips;
