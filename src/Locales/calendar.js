import moment from "moment";

const ARABIC_MONTHS =
    "يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر".split(
        " ",
    );
const ARABIC_WEEKDAYS =
    "الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت".split(" ");

// moment's own Arabic writes Arabic digits, and our figures are Latin in both languages.
moment.defineLocale("ar", {
    months: ARABIC_MONTHS,
    monthsShort: ARABIC_MONTHS,
    weekdays: ARABIC_WEEKDAYS,
    weekdaysShort: ARABIC_WEEKDAYS,
    postformat: text => text.replace(/,/g, "،"),
});
// Defining a locale also makes it the global one.
moment.locale("en");

/** A day or wall time in a moment pattern. It is read as UTC so that no zone shifts it. */
export const writeDate = (wallTime, pattern, language) =>
    moment.utc(wallTime).locale(language).format(pattern);
