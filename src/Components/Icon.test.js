import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { findInSources } from "../testing/sources";

test("every icon that the code names exists, and is named whole", () => {
    const named = findInSources(
        "src",
        /(?:[iI]con(?:=|: )|<Icon\s+name=)"([^"]+)"/g,
    );
    // The browser's font holds only the icons whose names the build can see.
    const built = findInSources(
        "src",
        /(?:[iI]con(?:=\{|: )|<Icon\s+name=\{)`([^`]*)`/g,
    );

    expect(named.length).toBeGreaterThan(0);
    expect(named.filter(({ text }) => !(text in glyphs))).toEqual([]);
    expect(built).toEqual([]);
});
