import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
    usePartyChoices,
    usePreferenceChanges,
} from "../../Api/alertPreferences";
import ChangeFailure from "../../Components/Alerts/ChangeFailure";
import Icon from "../../Components/Icon";
import ListRow from "../../Components/ListRow";
import Pill from "../../Components/Pill";
import QueryView from "../../Components/QueryView";
import SearchField from "../../Components/SearchField";
import Sheet from "../../Components/Sheet";
import Txt from "../../Components/Txt";
import { useDebounced } from "../../Components/useDebounced";

const AddWatchSheet = ({ watches, onClose }) => {
    const { t } = useTranslation();
    const [typed, setTyped] = useState("");
    const search = useDebounced(typed.trim());
    const parties = usePartyChoices(search);
    const { saveWatch } = usePreferenceChanges();
    const adding = useMutation({ mutationFn: saveWatch, onSuccess: onClose });

    const rowOf = ({ id: partyId, name, kind }) => {
        const isWatched = watches.some(watch => watch.partyId === partyId);
        return (
            <ListRow
                key={partyId}
                title={name}
                hint={t(`alerts.watch.${kind}`)}
                end={
                    isWatched ? (
                        <Pill label={t("alerts.watch.watched")} />
                    ) : (
                        <Icon name="plus" tone="blue" />
                    )
                }
                onPress={
                    isWatched
                        ? undefined
                        : () => adding.isPending || adding.mutate({ partyId })
                }
                style={styles.row}
            />
        );
    };

    return (
        <Sheet
            visible
            title={t("alerts.watch.addTitle")}
            onClose={onClose}
            footer={
                adding.error ? <ChangeFailure error={adding.error} /> : null
            }
        >
            <SearchField
                label={t("alerts.watch.search")}
                value={typed}
                onChangeText={setTyped}
            />
            <QueryView
                compact
                query={parties}
                isEmpty={({ items }) => items.length === 0}
                empty={
                    search
                        ? { icon: "magnify", title: t("common.noMatches") }
                        : undefined
                }
            >
                {({ items, nextCursor }) => (
                    <View>
                        {items.map(rowOf)}
                        {nextCursor ? (
                            <Txt variant="caption" tone="muted" align="center">
                                {t("alerts.watch.searchForMore")}
                            </Txt>
                        ) : null}
                    </View>
                )}
            </QueryView>
        </Sheet>
    );
};

export default AddWatchSheet;

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
