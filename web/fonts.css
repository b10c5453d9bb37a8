@font-face {
    font-family: "Poppins-Regular";
    src: url("../assets/fonts/Poppins-Regular.ttf");
    font-display: swap;
}
@font-face {
    font-family: "Poppins-SemiBold";
    src: url("../assets/fonts/Poppins-SemiBold.ttf");
    font-display: swap;
}
@font-face {
    font-family: "Poppins-Bold";
    src: url("../assets/fonts/Poppins-Bold.ttf");
    font-display: swap;
}
@font-face {
    font-family: "Tajawal-Medium";
    src: url("../assets/fonts/Tajawal-Medium.ttf");
    font-display: swap;
}
@font-face {
    font-family: "Tajawal-Bold";
    src: url("../assets/fonts/Tajawal-Bold.ttf");
    font-display: swap;
}

/* Poppins has no Arabic, so Tajawal draws the Arabic names on an English screen. */
@font-face {
    font-family: "Poppins-Regular";
    src: url("../assets/fonts/Tajawal-Medium.ttf");
    font-display: swap;
    unicode-range: U+0600-06FF;
}
@font-face {
    font-family: "Poppins-SemiBold";
    src: url("../assets/fonts/Tajawal-Bold.ttf");
    font-display: swap;
    unicode-range: U+0600-06FF;
}
@font-face {
    font-family: "Poppins-Bold";
    src: url("../assets/fonts/Tajawal-Bold.ttf");
    font-display: swap;
    unicode-range: U+0600-06FF;
}

@font-face {
    font-family: "MaterialDesignIcons";
    src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
    font-display: block;
}
