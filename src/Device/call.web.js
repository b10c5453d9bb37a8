import { dialAddress } from "./dialAddress";

export const dial = async phone => {
    window.location.assign(dialAddress(phone));
};
