const FRAME_ID = "printed-document";

export const removePrintedDocument = () =>
    document.getElementById(FRAME_ID)?.remove();

/**
 * Opens the browser's print dialog for a whole HTML document. Its frame may run
 * no script. Phone browsers render it after `print` and even `afterprint`, so
 * it stays, unseen, until the next print or sign-out.
 */
export const printDocument = async (title, html) => {
    removePrintedDocument();
    const frame = document.createElement("iframe");
    frame.id = FRAME_ID;
    frame.tabIndex = -1;
    frame.setAttribute("aria-hidden", "true");
    frame.setAttribute("sandbox", "allow-same-origin allow-modals");
    frame.style.cssText = "position:fixed;width:0;height:0;border:0";
    frame.srcdoc = html;
    await new Promise(resolve => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    await frame.contentDocument.fonts.ready;

    // The saved PDF is named after the page's title, or in Firefox the frame's.
    const pageTitle = document.title;
    document.title = frame.contentDocument.title = title;
    frame.contentWindow.print();
    document.title = pageTitle;
};
