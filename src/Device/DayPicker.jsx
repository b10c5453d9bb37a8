import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import ListRow from "../Components/ListRow";
import Txt from "../Components/Txt";
import { useFormat } from "../Components/useFormat";
import { layout, space } from "../Config/theme";

// The pickers work in the phone's zone. Noon keeps a day clear of any clock change.
const toDate = day => (day ? moment(`${day}T12:00:00`).toDate() : undefined);
const toDay = date => moment(date).locale("en").format("YYYY-MM-DD");

const DayPicker = ({ label, value, min, max, onChange }) => {
    const { i18n } = useTranslation();
    const format = useFormat();
    const picker = {
        mode: "date",
        value: toDate(value),
        minimumDate: toDate(min),
        maximumDate: toDate(max),
        onValueChange: (_event, date) => onChange(toDay(date)),
    };

    if (Platform.OS === "android") {
        return (
            <ListRow
                icon="calendar"
                title={label}
                hint={format.longDay(value)}
                onPress={() => DateTimePickerAndroid.open(picker)}
            />
        );
    }
    return (
        <View style={styles.row}>
            <Txt weight="semibold">{label}</Txt>
            <DateTimePicker
                {...picker}
                display="compact"
                themeVariant="light"
                locale={`${i18n.language}@calendar=gregorian;numbers=latn`}
                accessibilityLabel={label}
            />
        </View>
    );
};

export default DayPicker;

const styles = StyleSheet.create({
    row: {
        minHeight: layout.field,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: space.md,
    },
});
