import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { errorText } from "../../Api/errors";
import ConfirmDialog from "../../Components/ConfirmDialog";
import ListRow from "../../Components/ListRow";

/** A row that ends the session, once its `question` has been confirmed. */
const LeaveRow = ({ question, message, leave, children, ...row }) => {
    const [isAsking, setAsking] = useState(false);
    const leaving = useMutation({ mutationFn: leave });
    const cancel = () => {
        setAsking(false);
        leaving.reset();
    };
    return (
        <>
            <ListRow {...row} onPress={() => setAsking(true)} />
            <ConfirmDialog
                destructive
                visible={isAsking}
                title={question}
                message={message}
                confirmLabel={row.title}
                busy={leaving.isPending}
                error={leaving.error && errorText(leaving.error)}
                onConfirm={() => leaving.mutate()}
                onCancel={cancel}
            >
                {children}
            </ConfirmDialog>
        </>
    );
};

export default LeaveRow;
