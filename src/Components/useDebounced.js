import { useEffect, useState } from "react";

/** A value once it has stopped changing. */
export const useDebounced = (value, delay = 150) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), delay);
        return () => clearTimeout(timer);
    }, [value, delay]);
    return settled;
};
