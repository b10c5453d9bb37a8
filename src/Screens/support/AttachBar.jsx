import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_CLIP_SECONDS } from "../../../core/media";
import Button from "../../Components/Button";
import Figure from "../../Components/Figure";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import { radius, space, tones } from "../../Config/theme";
import { clipTime } from "./clipTime";

const SOURCES = [
    { name: "camera", icon: "camera-outline" },
    { name: "library", icon: "image-outline" },
    { name: "microphone", icon: "microphone-outline" },
];

const Recording = ({ seconds, onStop }) => {
    const { t } = useTranslation();
    return (
        <View style={[styles.bar, styles.recording]}>
            <Icon name="record-circle" tone="red" />
            <Figure role="timer" tone="red" style={styles.time}>
                {`${clipTime(seconds)} / ${clipTime(MAX_CLIP_SECONDS)}`}
            </Figure>
            <Button
                kind="danger"
                icon="stop"
                label={t("support.attach.stop")}
                onPress={onStop}
            />
        </View>
    );
};

/** The ways to attach, as icons if `compact`. A running recording takes their place. */
const AttachBar = ({ attachments, compact, children }) => {
    const { t } = useTranslation();
    const { task, seconds, addPhotos, record, stopRecording } = attachments;
    if (seconds !== null)
        return <Recording seconds={seconds} onStop={stopRecording} />;
    const Control = compact ? IconButton : Button;
    return (
        <View style={styles.bar}>
            {SOURCES.map(({ name, icon }) => (
                <Control
                    key={name}
                    icon={icon}
                    label={t(`support.attach.${name}`)}
                    busy={task === name}
                    disabled={task !== null}
                    onPress={
                        name === "microphone" ? record : () => addPhotos(name)
                    }
                    {...(!compact && { kind: "secondary", style: styles.wide })}
                />
            ))}
            {children}
        </View>
    );
};

export default AttachBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: space.sm,
    },
    wide: { flexGrow: 1, paddingHorizontal: space.sm },
    recording: {
        paddingStart: 12,
        borderRadius: radius.control,
        backgroundColor: tones.red.tint,
    },
    time: { flexGrow: 1 },
});
