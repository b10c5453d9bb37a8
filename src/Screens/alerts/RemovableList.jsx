import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { compare } from "../../../core/money";
import { fold } from "../../../core/search";
import ChangeFailure from "../../Components/Alerts/ChangeFailure";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";

const STEP = 20;

/** Rows `{ id, title, hint, removeLabel, onPress }` by name, each with a button that removes it. */
const RemovableList = ({ rows, emptyText, onRemove }) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(STEP);
    const removing = useMutation({ mutationFn: onRemove });
    if (rows.length === 0) {
        return (
            <Card>
                <Txt tone="muted">{emptyText}</Txt>
            </Card>
        );
    }
    const sorted = rows
        .map(row => ({ row, name: fold(row.title) }))
        .sort((a, b) => compare(a.name, b.name))
        .map(({ row }) => row);
    return (
        <>
            <RowGroup>
                {sorted.slice(0, shown).map(({ id, removeLabel, ...row }) => (
                    <View key={id} style={styles.row}>
                        <ListRow {...row} style={styles.words} />
                        <IconButton
                            icon="close"
                            tone="muted"
                            label={removeLabel}
                            busy={
                                removing.isPending && removing.variables === id
                            }
                            onPress={() => removing.mutate(id)}
                        />
                    </View>
                ))}
                {rows.length > shown ? (
                    <Button
                        kind="plain"
                        label={t("alerts.showMore")}
                        onPress={() => setShown(shown + STEP)}
                    />
                ) : null}
            </RowGroup>
            <ChangeFailure error={removing.error} />
        </>
    );
};

export default RemovableList;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingEnd: space.xs },
    words: { flex: 1, paddingEnd: space.xs },
});
