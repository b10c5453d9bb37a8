import { Children, Fragment } from "react";
import Card from "./Card";
import Divider from "./Divider";

const RowGroup = ({ style, children }) => (
    <Card padded={false} style={style}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 ? <Divider /> : null}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default RowGroup;
