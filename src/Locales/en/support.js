export default {
    ticket: "Ticket",
    newTicket: "New ticket",
    empty: "No tickets yet",
    emptyHint:
        "Have a problem or a question? Open a ticket, and the answer will appear here.",
    origin: "{{category}} · {{company}}",
    originForAgent: "{{category}} · {{company}} · {{writer}}",
    you: "You",
    staff: "Support",
    missing: "This ticket isn't available",
    missingHint: "It was removed, or belongs to another account.",
    edit: "Edit",
    editTitle: "Edit and send again",
    nothingToEdit: "This message is no longer waiting to be edited",
    discard: "Discard",
    statusLabel: "Status",
    setStatus: "Set status",
    openSettings: "Open Settings",
    allowInSettings:
        "Allow it in the phone's settings, or send your message as text.",
    allowInBrowser:
        "Allow it in the browser's site settings, or send your message as text.",
    status: {
        open: "Open",
        answered: "Answered",
        waiting: "Waiting",
        closed: "Closed",
        queued: "Queued",
        sending: "Sending…",
        refused: "Not sent",
    },
    category: {
        bug: "Bug",
        data: "Data",
        training: "Training",
        billing: "Billing",
    },
    queue: {
        title: "Ticket queue",
        noneWithStatus: "No tickets with this status",
        emptyHint: "Customers' tickets appear here as they arrive.",
    },
    form: {
        subject: "Subject",
        category: "Category",
        description: "Description",
        reply: "Reply",
        replyHint: "Write a reply",
        replyToReopen: "Reply to reopen this ticket",
        attachments: "Photos and recordings",
        attachmentsHint:
            "Up to {{photos}} photos, and {{clips}} recordings of up to {{time}} each.",
        submit: "Submit ticket",
        send: "Send",
        subjectTooShort: "Enter a subject of at least {{min}} characters.",
        descriptionRequired: "Describe the problem or question.",
        replyRequired: "Write a reply, or attach a photo or a recording.",
        tooLong: "Use at most {{max}} characters. This has {{length}}.",
        notSaved:
            "This couldn't be saved on the device, which may be full. Free some space and send it again. What you wrote is still here.",
    },
    attach: {
        camera: "Camera",
        library: "Photos",
        microphone: "Record",
        stop: "Stop",
    },
    photo: {
        name: "Photo {{number}}",
        remove: "Remove photo {{number}}",
        notLoaded: "Photo {{number}} couldn't be loaded. Retry",
    },
    clip: {
        play: "Play recording {{number}}",
        pause: "Pause recording {{number}}",
        remove: "Remove recording {{number}}",
        notLoaded:
            "Couldn't load the recording. Check your connection and try again.",
        notPlayed: "Couldn't play the recording. Try again.",
    },
    problem: {
        denied_camera: "Access to the camera is off",
        denied_photos: "Access to your photos is off",
        denied_microphone: "Access to the microphone is off",
        no_camera: "No camera is available on this device.",
        no_library: "Photos can't be chosen on this device.",
        no_microphone:
            "No microphone is available. Another app may be using it.",
        failed_camera: "The photo couldn't be taken. Try again.",
        failed_library: "The photos couldn't be added. Try again.",
        failed_microphone: "The recording couldn't be saved. Try again.",
        too_large_image: "A photo over {{megabytes}} MB was left out.",
        unreadable_image:
            "A file that couldn't be read as a photo was left out.",
        too_many_image: "A message can carry at most {{photos}} photos.",
        too_many_audio: "A message can carry at most {{clips}} recordings.",
        clip_limit: "The recording stopped at the limit of {{time}}.",
    },
    leave: {
        title: "Discard what you wrote?",
        message: "It hasn't been sent, and will be lost if you leave.",
        stay: "Keep writing",
    },
    close: {
        action: "Close ticket",
        title: "Close this ticket?",
        message: "You can reopen it at any time by replying.",
    },
    unsent: {
        offline:
            "Saved on this device. It will be sent when the connection returns.",
        delayed: "The last try failed. It will be tried again by itself.",
        companyLost:
            "You no longer have access to {{company}}. This ticket will be sent if you get it back. You can also edit it to send it for another company.",
        discardTicket: "Discard this ticket?",
        discardTicketHint:
            "Its text, its attachments and any replies you added will be lost.",
        discardReply: "Discard this reply?",
        discardReplyHint: "Its text and attachments will be lost.",
    },
    errors: {
        unsupported_attachment:
            "An attachment isn't a photo or recording that support can open. Remove it and send again.",
        clip_too_long:
            "A recording is longer than allowed. Remove it and send again.",
        attachment_missing:
            "An attachment didn't reach the server. Send it again.",
        file_missing:
            "An attachment is no longer on this device. Remove it and send again.",
    },
};
