html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    overflow: hidden;
    background: #1976d2;
}

#root {
    display: flex;
    flex-direction: column;
}

/*
 * The navigators hide a covered screen with `display: none`. A list's rows would then
 * measure zero, and it would mount them all to fill its height. Hidden this way, they
 * keep their size and the list keeps its place.
 */
#root [style*="display: none"]:has([role="main"]) {
    display: flex !important;
    visibility: hidden;
}
