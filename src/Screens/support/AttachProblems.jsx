import { useTranslation } from "react-i18next";
import { MAX_CLIP_SECONDS, MAX_PHOTO_BYTES } from "../../../core/media";
import { MAX_ATTACHMENTS } from "../../../core/tickets";
import Notice from "../../Components/Notice";
import { canOpenSettings, openSettings } from "../../Device/permissions";
import { clipTime } from "./clipTime";

/** The limits, as the texts name them. */
export const LIMITS = {
    photos: MAX_ATTACHMENTS.image,
    clips: MAX_ATTACHMENTS.audio,
    megabytes: MAX_PHOTO_BYTES / 1024 ** 2,
    time: clipTime(MAX_CLIP_SECONDS),
};

const AttachProblems = ({ problems }) => {
    const { t } = useTranslation();
    const denial = reason => ({
        title: reason,
        text: t(
            canOpenSettings
                ? "support.allowInSettings"
                : "support.allowInBrowser",
        ),
        action: canOpenSettings && {
            label: t("support.openSettings"),
            // The text above it still says where to go.
            onPress: () => openSettings().catch(() => {}),
        },
    });
    return problems.map(problem => {
        const text = t(`support.problem.${problem}`, LIMITS);
        return (
            <Notice
                key={problem}
                tone="amber"
                {...(problem.startsWith("denied") ? denial(text) : { text })}
            />
        );
    });
};

export default AttachProblems;
