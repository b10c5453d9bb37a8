import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openAttachment } from "../../Api/tickets";
import Figure from "../../Components/Figure";
import IconButton from "../../Components/IconButton";
import Txt from "../../Components/Txt";
import { colors, radius, space } from "../../Config/theme";
import { playClip } from "../../Device/player";
import { clipTime } from "./clipTime";

/** A clip is downloaded only when it is played. */
const usePlayer = clip => {
    const [phase, setPhase] = useState("idle");
    const [position, setPosition] = useState(0);
    const held = useRef({
        playback: null,
        isPaused: false,
        isGone: false,
    }).current;

    useEffect(() => {
        held.isGone = false;
        return () => {
            held.isGone = true;
            held.playback?.stop();
        };
    }, [held]);

    const onEnd = () => {
        held.playback = null;
        if (!held.isPaused) setPosition(0);
        setPhase("idle");
    };

    const play = async () => {
        held.isPaused = false;
        setPhase("loading");
        try {
            const uri = await openAttachment(clip);
            if (held.isGone) return;
            held.playback = await playClip(uri, {
                from: position,
                onProgress: setPosition,
                onEnd,
            });
            setPhase("playing");
            if (held.isGone) held.playback.stop();
        } catch (error) {
            setPhase(
                error.code === "download_failed" ? "notLoaded" : "notPlayed",
            );
        }
    };

    const toggle = () => {
        if (phase === "loading") return;
        if (phase !== "playing") return play();
        held.isPaused = true;
        held.playback.stop();
    };

    return { phase, position, toggle };
};

const Clip = ({ file, number, onRemove }) => {
    const { t } = useTranslation();
    const { phase, position, toggle } = usePlayer(file);
    const isPlaying = phase === "playing";
    const share = Math.min(1, position / file.durationSec);
    return (
        <View style={styles.clip}>
            <View style={styles.player}>
                <IconButton
                    icon={isPlaying ? "pause" : "play"}
                    label={t(
                        isPlaying ? "support.clip.pause" : "support.clip.play",
                        { number },
                    )}
                    busy={phase === "loading"}
                    onPress={toggle}
                />
                <View style={styles.track}>
                    <View
                        style={[styles.played, { width: `${share * 100}%` }]}
                    />
                </View>
                <Figure variant="caption" style={styles.time}>
                    {clipTime(
                        isPlaying || position > 0 ? position : file.durationSec,
                    )}
                </Figure>
                {onRemove ? (
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={t("support.clip.remove", { number })}
                        onPress={onRemove}
                    />
                ) : null}
            </View>
            {phase === "notLoaded" || phase === "notPlayed" ? (
                <Txt role="alert" variant="caption" tone="red">
                    {t(`support.clip.${phase}`)}
                </Txt>
            ) : null}
        </View>
    );
};

export default Clip;

const styles = StyleSheet.create({
    clip: { width: 320, flexShrink: 1, maxWidth: "100%", gap: space.xs },
    player: {
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderColor: colors.rule,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    track: {
        flex: 1,
        height: space.xs,
        borderRadius: radius.pill,
        overflow: "hidden",
        backgroundColor: colors.rule,
    },
    played: { height: "100%", backgroundColor: colors.brand },
    time: { paddingHorizontal: 12 },
});
