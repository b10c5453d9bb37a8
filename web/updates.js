import { registerSW } from "virtual:pwa-register";
import { HOUR } from "../core/days";

/**
 * Fetches new versions in the background. Switching to one reloads the page, so that is
 * done only before the user has touched it, and otherwise at the next launch.
 */
export const keepUpToDate = () => {
    let isTouched = false;
    for (const name of ["pointerdown", "keydown"]) {
        window.addEventListener(name, () => (isTouched = true), {
            capture: true,
            once: true,
        });
    }

    const switchVersion = registerSW({
        onNeedRefresh: () => !isTouched && switchVersion(),
        // Another tab can make the switch too.
        onNeedReload: () => !isTouched && window.location.reload(),
        onRegisteredSW: (_url, registration) =>
            setInterval(() => registration?.update().catch(() => null), HOUR),
    });
};
