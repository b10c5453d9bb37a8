import { useTranslation } from "react-i18next";
import FigureStrip from "../../Components/FigureStrip";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { DASH } from "../../Locales/format";
import Section from "./Section";

export const lastingText = (t, format, days) => {
    if (days === null) return DASH;
    return days === 0
        ? t("materials.detail.underADay")
        : t("materials.detail.days", {
              count: days,
              number: format.count(days),
          });
};

const SalesRate = ({ material: { sales, stockedIn } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const title = t("materials.detail.rate");
    if (!sales)
        return <Section title={title} hint={t("materials.detail.noRate")} />;
    const lasting = days =>
        days === 0 && stockedIn.length === 0
            ? t("materials.state.out")
            : lastingText(t, format, days);
    return (
        <Section
            title={title}
            hint={t("materials.detail.ratePeriod", {
                range: format.range(sales.from, sales.to),
            })}
        >
            {sales.units.map(({ unit, sold, daysLeft }) => (
                <FigureStrip
                    key={String(unit)}
                    figures={[
                        {
                            label: t("materials.detail.sold", {
                                count: sales.days,
                            }),
                            value: format.quantity(sold, unit),
                            tone: "blue",
                        },
                        {
                            label: t("materials.detail.lasts"),
                            value: (
                                <Txt
                                    variant="subtitle"
                                    weight="bold"
                                    tone="blue"
                                    align="center"
                                >
                                    {lasting(daysLeft)}
                                </Txt>
                            ),
                        },
                    ]}
                />
            ))}
            {sales.unplaced === "0" ? null : (
                <Txt variant="caption" tone="muted">
                    {t("materials.detail.unplaced", {
                        qty: format.quantity(sales.unplaced),
                    })}
                </Txt>
            )}
        </Section>
    );
};

export default SalesRate;
