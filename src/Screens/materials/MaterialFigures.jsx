import { useTranslation } from "react-i18next";
import { useFormat } from "../../Components/useFormat";
import StockFigures, { priceLines, quantityLines } from "./StockFigures";

/** A material's quantity and prices, over all the stores that are listed. */
const MaterialFigures = ({ material, isCostHidden }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { quantities, tracksStock } = material;
    return (
        <StockFigures
            columns={[
                {
                    label: t("materials.quantity"),
                    lines: quantityLines(format, quantities),
                    tone: !tracksStock
                        ? "muted"
                        : material.stockedIn.length === 0
                          ? "red"
                          : "ink",
                },
                !isCostHidden && {
                    label: t("materials.purchasePrice"),
                    lines: priceLines(format, material.purchasePrices),
                },
                {
                    label: t("materials.salePrice"),
                    lines: priceLines(format, material.salePrices),
                    isKey: true,
                },
            ]}
        />
    );
};

export default MaterialFigures;
