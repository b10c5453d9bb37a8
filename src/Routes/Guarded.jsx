import { useTranslation } from "react-i18next";
import { useActiveCompany } from "../Api/companies";
import CrashView from "../Components/CrashView";
import ErrorBoundary from "../Components/ErrorBoundary";
import StackScreen from "../Components/StackScreen";
import TabScreen from "../Components/TabScreen";
import NoCompany from "../Screens/companies/NoCompany";
import { useUser } from "../stores/session";

/** A screen that gets a company if it needs one, and leaves a way out if it crashes. */
const Guarded = ({ screen, isRoot, ...routeProps }) => {
    const { t } = useTranslation();
    const { component: Screen, label, needsCompany = true } = screen;
    const companyId = useActiveCompany()?.id;
    const isTied = useUser().role === "customer" && needsCompany;

    const framed = content =>
        label ? (
            <TabScreen title={t(label)}>{content}</TabScreen>
        ) : (
            <StackScreen title={t("common.appName")} root={isRoot}>
                {content}
            </StackScreen>
        );

    if (isTied && !companyId) return framed(<NoCompany />);
    return (
        // The key starts the screen afresh, so that no filter carries over to another company.
        <ErrorBoundary
            key={isTied ? companyId : null}
            fallback={retry => framed(<CrashView onRetry={retry} />)}
        >
            <Screen {...routeProps} />
        </ErrorBoundary>
    );
};

export default Guarded;
