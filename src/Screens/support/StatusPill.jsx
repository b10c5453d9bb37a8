import { useTranslation } from "react-i18next";
import Pill from "../../Components/Pill";

/** The server's statuses, then those of the outbox. */
export const STATUS_LOOKS = {
    open: { tone: "blue", icon: "email-outline" },
    answered: { tone: "green", icon: "message-reply-text-outline" },
    waiting: { tone: "purple", icon: "timer-sand" },
    closed: { tone: "grey", icon: "check" },
    queued: { tone: "amber", icon: "clock-outline" },
    sending: { tone: "amber", icon: "cloud-upload-outline" },
    refused: { tone: "red", icon: "alert-circle-outline" },
};

const StatusPill = ({ status, style }) => {
    const { t } = useTranslation();
    return (
        <Pill
            {...STATUS_LOOKS[status]}
            label={t(`support.status.${status}`)}
            style={style}
        />
    );
};

export default StatusPill;
