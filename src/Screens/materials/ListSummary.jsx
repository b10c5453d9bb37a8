import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { errorText } from "../../Api/errors";
import { fetchMaterialExport } from "../../Api/materials";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import Notice from "../../Components/Notice";
import QueryView from "../../Components/QueryView";
import Touchable from "../../Components/Touchable";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { colors, layout, radius, space, tones } from "../../Config/theme";
import { shareCsv } from "../../Device/share";
import { listCsv } from "./listCsv";
import StockValue from "./StockValue";

/** How many materials are listed and what they are worth, and the way to share them. */
const ListSummary = ({ company, query, totals, isSearching, isCostHidden }) => {
    const { t } = useTranslation();
    const format = useFormat();
    // A search wants its results above the keyboard, so the values then fold away.
    const [choice, setChoice] = useState(null);
    const isOpen = choice ?? !query.q;
    const share = useMutation({
        mutationFn: async () =>
            shareCsv(
                listCsv(
                    { t, company, query, isCostHidden },
                    await fetchMaterialExport(company.id, query),
                ),
            ),
    });
    const count = totals.data?.count;
    return (
        <>
            <View style={styles.strip}>
                <View style={styles.bar}>
                    <View aria-live="polite" style={styles.count}>
                        {count === undefined ? null : (
                            <Txt weight="semibold" style={styles.shrink}>
                                {t("materials.count", {
                                    count,
                                    number: format.count(count),
                                })}
                            </Txt>
                        )}
                        {isSearching ? (
                            <ActivityIndicator
                                aria-hidden
                                color={colors.brand}
                            />
                        ) : null}
                    </View>
                    <Touchable
                        aria-expanded={isOpen}
                        onPress={() => setChoice(!isOpen)}
                        style={styles.opener}
                    >
                        <Txt
                            variant="caption"
                            weight="semibold"
                            tone="blue"
                            style={styles.shrink}
                        >
                            {t("materials.value.title")}
                        </Txt>
                        <Icon
                            name={isOpen ? "chevron-up" : "chevron-down"}
                            tone="blue"
                        />
                    </Touchable>
                    <IconButton
                        icon="share-variant-outline"
                        label={t("materials.share")}
                        busy={share.isPending}
                        disabled={share.isPending}
                        onPress={() => share.mutate()}
                    />
                </View>
                {isOpen ? (
                    <QueryView query={totals} compact notice={false}>
                        {data => (
                            <StockValue
                                totals={data}
                                isCostHidden={isCostHidden}
                            />
                        )}
                    </QueryView>
                ) : null}
            </View>
            {share.isError ? (
                <Notice
                    tone="red"
                    title={t("materials.shareFailed")}
                    text={errorText(share.error)}
                    action={{ label: t("common.close"), onPress: share.reset }}
                />
            ) : null}
        </>
    );
};

export default ListSummary;

const styles = StyleSheet.create({
    strip: { borderRadius: radius.card, backgroundColor: tones.blue.tint },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingStart: 12,
    },
    count: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
    },
    opener: {
        flexShrink: 1,
        minHeight: layout.target,
        flexDirection: "row",
        alignItems: "center",
    },
    shrink: { flexShrink: 1 },
});
