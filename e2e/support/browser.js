import which from "which";

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true, locale: "en-GB"};

export const LAUNCH = {
    executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
    // In a process of its own, the note editor's frame can catch a tap at the place where it was before a scroll.
    args: ["--disable-gpu", "--disable-quic", "--disable-site-isolation-trials"],
};
