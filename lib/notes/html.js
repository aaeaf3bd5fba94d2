import xss from "xss";

// The editor writes its paragraphs as <div>.
const KEPT_TAGS = ["p", "div", "br", "h1", "h2", "h3", "ul", "ol", "li", "b", "strong"];

/** Cuts HTML down to paragraphs, line breaks, headings, lists and bold, with no attributes. */
export function cleanNoteHtml(html) {
    return xss(html, {
        whiteList: Object.fromEntries(KEPT_TAGS.map((tag) => [tag, []])),
        stripIgnoreTag: true,
        stripIgnoreTagBody: ["script", "style"],
    }).replaceAll("\0", "");
}

/** Clean HTML without its tags, and with one placeholder character for each entity. */
export function visibleCharacters(cleanHtml) {
    return cleanHtml.replace(/<[^>]*>/g, "").replace(/&#?\w+;/g, "_");
}
