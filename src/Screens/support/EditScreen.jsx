import { useState } from "react";
import { useTranslation } from "react-i18next";
import StackScreen from "../../Components/StackScreen";
import StateView from "../../Components/StateView";
import { useOutbox } from "../../Offline/outbox";
import WriteScreen from "./WriteScreen";

/** Edits a refused message. */
const EditScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { entries, isLoaded } = useOutbox();
    const found = entries.find(
        ({ id, refusal }) => refusal && id === route.params.entryId,
    );
    // The form holds on to the entry as it was, also once it has been sent.
    const [entry, setEntry] = useState(found);
    if (found && !entry) setEntry(found);

    return entry ? (
        <WriteScreen navigation={navigation} entry={entry} />
    ) : (
        <StackScreen title={t("support.editTitle")}>
            <StateView
                busy={!isLoaded}
                title={t(isLoaded ? "support.nothingToEdit" : "state.loading")}
            />
        </StackScreen>
    );
};

export default EditScreen;
