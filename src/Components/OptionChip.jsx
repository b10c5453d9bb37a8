import { useState } from "react";
import Chip from "./Chip";
import OptionSheet from "./OptionSheet";

/** A chip that names the current choice and opens a sheet of the others. */
const OptionChip = ({ title, options, value, onChange, ...chip }) => {
    const [isOpen, setOpen] = useState(false);
    const label =
        options.find(option => option.value === value)?.label ?? title;
    return (
        <>
            <Chip
                label={label}
                aria-label={`${title}: ${label}`}
                endIcon="chevron-down"
                onPress={() => setOpen(true)}
                {...chip}
            />
            <OptionSheet
                visible={isOpen}
                title={title}
                options={options}
                value={value}
                onChange={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

export default OptionChip;
