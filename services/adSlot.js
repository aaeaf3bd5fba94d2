/**
 * The AdSlot interface: `load({nonPersonalised: true})` gives an ad, {text}, or rejects.
 * The app has no ad vendor, so there is never an ad.
 */
export const adSlot = {
    load: () => Promise.reject(new Error("No ad is available")),
};
