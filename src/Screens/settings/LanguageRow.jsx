import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
    chooseLanguage,
    FOLLOW_DEVICE,
    restartsApp,
    useLanguageChoice,
} from "../../Api/language";
import ListRow from "../../Components/ListRow";
import OptionList from "../../Components/OptionList";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import Sheet from "../../Components/Sheet";
import { LANGUAGE_NAMES } from "../../Locales/names";

const LanguageChoices = ({ options, current, onDone }) => {
    const { t } = useTranslation();
    const [awaitingRestart, setAwaitingRestart] = useState(null);
    const apply = choice => {
        onDone();
        chooseLanguage(choice);
    };
    return (
        <>
            <OptionList
                label={t("settings.language")}
                options={options}
                value={awaitingRestart ?? current}
                onChange={choice =>
                    restartsApp(choice)
                        ? setAwaitingRestart(choice)
                        : apply(choice)
                }
            />
            {awaitingRestart ? (
                <>
                    <Notice
                        title={t("settings.restartTitle")}
                        text={t("settings.restartMessage")}
                    />
                    <Button
                        label={t("settings.restart")}
                        onPress={() => apply(awaitingRestart)}
                    />
                </>
            ) : null}
        </>
    );
};

const LanguageRow = () => {
    const { t } = useTranslation();
    const choice = useLanguageChoice();
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    const names = {
        [FOLLOW_DEVICE]: t("settings.deviceLanguage"),
        ...LANGUAGE_NAMES,
    };
    const options = Object.entries(names).map(([value, label]) => ({
        value,
        label,
    }));
    return (
        <>
            <ListRow
                icon="web"
                title={t("settings.language")}
                hint={names[choice]}
                onPress={() => setOpen(true)}
            />
            <Sheet
                visible={isOpen}
                title={t("settings.language")}
                onClose={close}
            >
                <LanguageChoices
                    options={options}
                    current={choice}
                    onDone={close}
                />
            </Sheet>
        </>
    );
};

export default LanguageRow;
