import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import InputBox from "./InputBox";
import Txt from "./Txt";

const TextField = ({ label, error, hint, ...input }) => {
    const noteId = useId();
    const note = error || hint;
    return (
        <View style={styles.field}>
            <Txt weight="semibold">{label}</Txt>
            <InputBox
                aria-label={label}
                aria-describedby={note ? noteId : undefined}
                accessibilityHint={note}
                isInvalid={Boolean(error)}
                {...input}
            />
            {note ? (
                <Txt
                    id={noteId}
                    role={error ? "alert" : undefined}
                    aria-live={error ? "polite" : undefined}
                    variant="caption"
                    tone={error ? "red" : "muted"}
                >
                    {note}
                </Txt>
            ) : null}
        </View>
    );
};

export default TextField;

const styles = StyleSheet.create({ field: { gap: space.xs } });
