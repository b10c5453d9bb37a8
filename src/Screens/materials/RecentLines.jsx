import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { toUnits } from "../../../core/money";
import Figure from "../../Components/Figure";
import Pill from "../../Components/Pill";
import RowGroup from "../../Components/RowGroup";
import { useFormat } from "../../Components/useFormat";
import DetailRow from "./DetailRow";
import Section from "./Section";

const RecentLine = ({ material, type, line }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const { unit } =
        material.stores.find(store => store.storeId === line.storeId) ??
        material;
    return (
        <DetailRow
            title={line.number ?? t(`operationType.${type}`)}
            facts={[format.day(line.date), line.partyName]}
            pill={
                toUnits(line.qty) < 0n && (
                    <Pill tone="amber" label={t("materials.detail.return")} />
                )
            }
            onPress={() =>
                navigation.navigate("Operation", {
                    operationId: line.operationId,
                })
            }
        >
            <Figure>{format.quantity(line.qty, unit)}</Figure>
            <Figure variant="caption" weight="regular" tone="muted">
                {`× ${format.money(line.price, line.currency, { exact: true, code: true })}`}
            </Figure>
        </DetailRow>
    );
};

/** The material's latest lines in sales, or in purchases. */
const RecentLines = ({ title, lines, ...shared }) =>
    lines.length === 0 ? null : (
        <Section title={title}>
            <RowGroup>
                {lines.map(line => (
                    <RecentLine
                        key={`${line.position} ${line.operationId}`}
                        line={line}
                        {...shared}
                    />
                ))}
            </RowGroup>
        </Section>
    );

export default RecentLines;
