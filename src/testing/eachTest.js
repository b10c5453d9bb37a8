import { configure } from "@testing-library/react-native";

// The first screen of a test file loads much of React Native, on a machine that may be slow.
configure({ asyncUtilTimeout: 15_000 });
