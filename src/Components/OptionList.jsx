import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fold, hasEveryWord, searchWords } from "../../core/search";
import { colors, layout, radius, space, tones } from "../Config/theme";
import Icon from "./Icon";
import SearchField from "./SearchField";
import Touchable from "./Touchable";
import Txt from "./Txt";

const MOST_WITHOUT_SEARCH = 7;

const Option = ({ option, isChosen, onPress }) => (
    <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={onPress}
        style={[styles.option, isChosen && styles.chosen]}
    >
        {option.icon ? (
            <Icon name={option.icon} tone={isChosen ? "blue" : "muted"} />
        ) : null}
        <View style={styles.words}>
            <Txt
                variant="subtitle"
                weight={isChosen ? "semibold" : "regular"}
                tone={isChosen ? "blue" : "ink"}
            >
                {option.label}
            </Txt>
            {option.hint ? (
                <Txt variant="caption" tone="muted">
                    {option.hint}
                </Txt>
            ) : null}
        </View>
        {isChosen ? <Icon name="check" tone="blue" /> : null}
    </Touchable>
);

const OptionList = ({ label, options, value, onChange }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState("");
    const words = searchWords(search);
    const matches = options.filter(option =>
        hasEveryWord(fold(option.label), words),
    );
    return (
        <>
            {options.length > MOST_WITHOUT_SEARCH ? (
                <SearchField
                    label={t("common.search")}
                    value={search}
                    onChangeText={setSearch}
                />
            ) : null}
            <View role="radiogroup" aria-label={label}>
                {matches.map(option => (
                    <Option
                        key={String(option.value)}
                        option={option}
                        isChosen={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
            {matches.length === 0 ? (
                <Txt tone="muted" align="center">
                    {t("common.noMatches")}
                </Txt>
            ) : null}
        </>
    );
};

export default OptionList;

const styles = StyleSheet.create({
    option: {
        minHeight: layout.header,
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        paddingHorizontal: 12,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        borderStartWidth: space.xs,
        borderStartColor: "transparent",
    },
    chosen: {
        backgroundColor: tones.blue.tint,
        borderStartColor: colors.brand,
    },
    words: { flex: 1 },
});
