export const needsRestartFor = () => false;

export const applyDirection = (direction, language) => {
    document.documentElement.dir = direction;
    document.documentElement.lang = language;
};

export const restart = () => window.location.reload();

// Physical sides, since a text's own "start" follows its first letter and not the page.
export const textSides = direction =>
    direction === "rtl"
        ? { start: "right", end: "left" }
        : { start: "left", end: "right" };

export const inputStart = direction => textSides(direction).start;

export const directionProps = direction => ({ dir: direction });
