export const colors = {
    brand: "#1976D2",
    brandDark: "#1565C0",
    brandLight: "#42A5F5",
    page: "#F5F5F5",
    card: "#FFFFFF",
    ink: "#212121",
    muted: "#616161",
    white: "#FFFFFF",
    rule: "#E6E6E6",
    fieldBorder: "#8A8A8A",
    scrim: "rgba(0, 0, 0, 0.5)",
    ruleOnBrand: "rgba(255, 255, 255, 0.35)",
};

const tone = (text, fill, tint, light) => ({
    text,
    fill,
    tint,
    gradient: [fill, light],
});

/** `text` passes WCAG AA on white and on `tint`; `fill` and `gradient` are never for text. */
export const tones = {
    blue: tone("#1565C0", "#1976D2", "#E8F1FB", "#42A5F5"),
    green: tone("#1B5E20", "#2E9E4F", "#EAF5ED", "#66BB6A"),
    red: tone("#C62828", "#E53935", "#FCEBEB", "#EF7350"),
    amber: tone("#9A4A00", "#F57C00", "#FEF2E6", "#FFB74D"),
    purple: tone("#6A1B9A", "#8E44AD", "#F4ECF7", "#BA68C8"),
    teal: tone("#00695C", "#00897B", "#E6F3F2", "#4DB6AC"),
    grey: tone("#616161", "#757575", "#EEEEEE", "#9E9E9E"),
};

export const gradients = {
    backdrop: [colors.brand, colors.brandLight],
    // Dark enough at both ends to carry white text.
    behindText: ["#0D47A1", colors.brand],
};

export const colorOf = name => tones[name]?.text ?? colors[name];

export const space = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = {
    control: 8,
    card: 12,
    feature: 16,
    sheet: 24,
    pill: 999,
};

export const shadow = {
    card: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.1)" },
    raised: { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.16)" },
};

export const layout = {
    target: 44,
    field: 48,
    header: 56,
    contentWidth: 760,
    sheetWidth: 520,
    dialogWidth: 380,
};

/** Keeps content in one readable column in a wide window. */
export const column = {
    width: "100%",
    maxWidth: layout.contentWidth,
    alignSelf: "center",
};

export const typeScale = {
    display: { fontSize: 24, lineHeight: 32 },
    title: { fontSize: 20, lineHeight: 28 },
    heading: { fontSize: 18, lineHeight: 24 },
    subtitle: { fontSize: 16, lineHeight: 24 },
    body: { fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 12, lineHeight: 16 },
};

const LATIN_FONTS = {
    regular: "Poppins-Regular",
    semibold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const fonts = {
    en: LATIN_FONTS,
    ar: {
        regular: "Tajawal-Medium",
        semibold: "Tajawal-Bold",
        bold: "Tajawal-Bold",
    },
    figures: LATIN_FONTS,
};
