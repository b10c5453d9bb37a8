import { useTranslation } from "react-i18next";
import ScrollBody from "./ScrollBody";
import StateView from "./StateView";

const CrashView = ({ onRetry }) => {
    const { t } = useTranslation();
    return (
        <ScrollBody>
            <StateView
                icon="alert-circle-outline"
                tone="red"
                title={t("state.crashed")}
                hint={t("state.crashedHint")}
                action={{ label: t("common.retry"), onPress: onRetry }}
            />
        </ScrollBody>
    );
};

export default CrashView;
