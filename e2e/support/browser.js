import which from "which";

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true, locale: "en-GB"};

export const LAUNCH = {
    executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
    args: ["--disable-gpu", "--disable-quic"],
};
