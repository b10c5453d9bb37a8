import { VitePWA } from "vite-plugin-pwa";
import { colors } from "../src/Config/theme.js";

const icon = (name, size, purpose = "any") => ({
    src: `/${name}-${size}.png`,
    sizes: `${size}x${size}`,
    type: "image/png",
    purpose,
});

/** The manifest, and a service worker that keeps the app's files and none of its data. */
export const installable = () =>
    VitePWA({
        // updates.js registers the worker and picks the moment to switch to a new one.
        registerType: "prompt",
        injectRegister: false,
        manifest: {
            name: "Sales Portal",
            short_name: "Sales Portal",
            description: "Your sales, balances and stock, wherever you are",
            theme_color: colors.brand,
            background_color: colors.brand,
            icons: [
                icon("icon", 192),
                icon("icon", 512),
                icon("maskable", 512, "maskable"),
            ],
        },
        workbox: {
            clientsClaim: true,
            globPatterns: ["**/*.{html,js,css,svg,woff2}"],
            navigateFallbackDenylist: [/^\/(v1|health)\b/],
        },
    });
