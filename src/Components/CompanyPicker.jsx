import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
    selectCompany,
    useActiveCompany,
    useCompanies,
    useCompaniesQuery,
} from "../Api/companies";
import { layout, space } from "../Config/theme";
import Button from "./Button";
import Icon from "./Icon";
import LinkCompanyForm from "./LinkCompanyForm";
import OptionList from "./OptionList";
import QueryView from "./QueryView";
import Sheet from "./Sheet";
import Touchable from "./Touchable";
import Txt from "./Txt";

const Choices = ({ onDone }) => {
    const { t } = useTranslation();
    const companies = useCompanies();
    const active = useActiveCompany();
    const [isLinking, setLinking] = useState(false);
    if (!active) return <LinkCompanyForm isFirst onLinked={onDone} />;

    const options = companies.map(company => ({
        value: company.id,
        label: company.name,
        icon: "domain",
        hint: [
            company.currencyA,
            company.currencyB,
            company.isPremium && t("companies.premium"),
        ]
            .filter(Boolean)
            .join(" · "),
    }));
    const choose = id => {
        onDone();
        selectCompany(id);
    };
    return (
        <>
            <OptionList
                label={t("companies.title")}
                options={options}
                value={active.id}
                onChange={choose}
            />
            {isLinking ? (
                <LinkCompanyForm autoFocus onLinked={onDone} />
            ) : (
                <Button
                    kind="secondary"
                    icon="plus"
                    label={t("companies.linkAnother")}
                    onPress={() => setLinking(true)}
                />
            )}
        </>
    );
};

const CompanyPicker = () => {
    const { t } = useTranslation();
    const query = useCompaniesQuery();
    const name = useActiveCompany()?.name;
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    return (
        <>
            <Touchable
                label={name ? t("companies.switch", { name }) : undefined}
                onPress={() => setOpen(true)}
                style={styles.button}
            >
                <Txt
                    variant="subtitle"
                    weight="semibold"
                    tone="white"
                    numberOfLines={1}
                    style={styles.name}
                >
                    {name ?? t("companies.title")}
                </Txt>
                <Icon name="chevron-down" tone="white" />
            </Touchable>
            <Sheet
                visible={isOpen}
                title={t("companies.title")}
                onClose={close}
            >
                <QueryView query={query} compact notice={false}>
                    {() => <Choices onDone={close} />}
                </QueryView>
            </Sheet>
        </>
    );
};

export default CompanyPicker;

const styles = StyleSheet.create({
    button: {
        minHeight: layout.target,
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingTop: space.md,
    },
    name: { flexShrink: 1 },
});
