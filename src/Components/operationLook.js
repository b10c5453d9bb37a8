export const OPERATION_LOOK = {
    sale: { tone: "blue", icon: "cart-outline" },
    purchase: { tone: "purple", icon: "truck-outline" },
    expense: { tone: "amber", icon: "receipt-text-outline" },
    receipt: { tone: "green", icon: "cash-plus" },
    payment: { tone: "red", icon: "cash-minus" },
};

const RETURNABLE = ["sale", "purchase"];

/** The locale key that names an operation. A negative sale or purchase is a return. */
export const operationNameKey = ({ type, total }) =>
    RETURNABLE.includes(type) && total.startsWith("-")
        ? `operations.returnOf.${type}`
        : `operationType.${type}`;
