import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError, errorText } from "../../Api/errors";
import { fetchStatement } from "../../Api/ledger";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import Sheet from "../../Components/Sheet";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { shareCsv, sharePdf } from "../../Device/share";
import { rangeText } from "./LedgerRange";
import { describeStatement, statementCsv } from "./statement";
import { statementHtml } from "./statementHtml";

const FORMS = [
    {
        label: "balances.statement.pdf",
        icon: "file-pdf-box",
        kind: "primary",
        share: (name, statement, format) =>
            sharePdf({ name, html: statementHtml(statement, format) }),
    },
    {
        label: "balances.statement.csv",
        icon: "file-table-outline",
        kind: "secondary",
        share: (name, statement) =>
            shareCsv({ name, text: statementCsv(statement) }),
    },
];

const StatementForms = ({ company, party, range, onDone }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const period = rangeText(range, t, format);
    const { mutate, isPending, variables, error } = useMutation({
        mutationFn: async form => {
            const reply = await fetchStatement(company.id, party.id, range);
            const statement = describeStatement(reply, {
                company,
                period,
                t,
                format,
            });
            const name = [
                statement.title,
                party.name,
                range.currency,
                range.to ?? company.today,
            ];
            await form.share(name.join(" "), statement, format);
        },
    });
    return (
        <>
            <Txt tone="muted">
                {t("balances.statement.covers", {
                    party: party.name,
                    currency: range.currency,
                    period,
                })}
            </Txt>
            {error ? (
                <Notice
                    tone="red"
                    text={
                        error instanceof ApiError
                            ? errorText(error)
                            : t("balances.shareFailed")
                    }
                />
            ) : null}
            {FORMS.map(form => (
                <Button
                    key={form.label}
                    kind={form.kind}
                    icon={form.icon}
                    label={t(form.label)}
                    busy={isPending && variables === form}
                    disabled={isPending && variables !== form}
                    onPress={() => mutate(form, { onSuccess: onDone })}
                />
            ))}
        </>
    );
};

const StatementSheet = ({ visible, onClose, ...account }) => {
    const { t } = useTranslation();
    return (
        <Sheet
            visible={visible}
            title={t("balances.statement.title")}
            onClose={onClose}
        >
            <StatementForms {...account} onDone={onClose} />
        </Sheet>
    );
};

export default StatementSheet;
