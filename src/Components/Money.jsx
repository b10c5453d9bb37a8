import Figure from "./Figure";
import { useFormat } from "./useFormat";

const Money = ({ value, currency, short, exact, signed, code, ...props }) => {
    const format = useFormat();
    return (
        <Figure {...props}>
            {format.money(value, currency, { short, exact, signed, code })}
        </Figure>
    );
};

export default Money;
