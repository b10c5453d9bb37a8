import OptionList from "./OptionList";
import Sheet from "./Sheet";

const OptionSheet = ({ options, value, onChange, ...sheet }) => (
    <Sheet {...sheet}>
        <OptionList
            label={sheet.title}
            options={options}
            value={value}
            onChange={choice => {
                sheet.onClose();
                onChange(choice);
            }}
        />
    </Sheet>
);

export default OptionSheet;
