import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_SEARCH_LENGTH } from "../../core/limits";
import { space } from "../Config/theme";
import IconButton from "./IconButton";
import InputBox from "./InputBox";

const SearchField = ({ value, onChangeText, label, children, ...input }) => {
    const { t } = useTranslation();
    const field = useRef(null);
    const clear = () => {
        onChangeText("");
        field.current.focus();
    };
    return (
        <View style={styles.row}>
            <View style={styles.field}>
                <InputBox
                    ref={field}
                    icon="magnify"
                    role="searchbox"
                    aria-label={label}
                    placeholder={label}
                    value={value}
                    onChangeText={onChangeText}
                    maxLength={MAX_SEARCH_LENGTH}
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    {...input}
                >
                    {value ? (
                        <IconButton
                            icon="close-circle"
                            tone="muted"
                            label={t("common.clearSearch")}
                            onPress={clear}
                        />
                    ) : null}
                </InputBox>
            </View>
            {children}
        </View>
    );
};

export default SearchField;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    field: { flex: 1 },
});
