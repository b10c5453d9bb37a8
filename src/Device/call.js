import { Linking } from "react-native";
import { failAs } from "./DeviceError";
import { dialAddress } from "./dialAddress";

/** Opens the dialler with the number filled in. Tablets may have none. */
export const dial = async phone => {
    await Linking.openURL(dialAddress(phone)).catch(failAs("unavailable"));
};
