import {createHTML} from "react-native-pell-rich-editor";
import {colours, space, type} from "@/components/theme";

const CSS = `
    .pell-content { font: ${type.body.fontSize}px/1.4 system-ui, sans-serif; padding: ${space.medium}px; white-space: pre-wrap; }
    /* Follows the text size setting on an iPhone. Android scales the page by itself. */
    .pell-content { font: -apple-system-body; }
    h1, h2, h3 { font-size: 1.3em; margin: 0.4em 0; }
    p, ul, ol { margin: 0; }`;

const NO_LOADING = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'">`;

// The library makes pasting plain but not dropping, reports the first change too late for a quick Back to ask about it,
// and lets keyboard shortcuts add formats that a note cannot keep.
const SET_UP = `<script>
    var note = document.getElementById("content");
    note.setAttribute("role", "textbox");
    note.setAttribute("aria-multiline", "true");
    note.setAttribute("aria-label", "Note text");
    note.setAttribute("dir", "auto");
    document.addEventListener("drop", function (event) {
        event.preventDefault();
        note.focus();
        document.execCommand("insertText", false, event.dataTransfer.getData("text/plain"));
    });
    note.addEventListener("input", function () {
        window.ReactNativeWebView.postMessage(JSON.stringify({type: "CONTENT_CHANGE", data: note.innerHTML}));
    }, {once: true});
    note.addEventListener("beforeinput", function (event) {
        if (/^format(?!Bold)/.test(event.inputType)) event.preventDefault();
    });
</script>`;

// The library reads the selection on Enter, and throws if it has not stored one yet.
const KEYDOWN = "function handleKeydown(event){";

export const EDITOR_PAGE = createHTML({
    color: colours.text,
    caretColor: colours.accent,
    cssText: CSS,
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: "sentences",
    autoCorrect: true,
})
    .replace("<html>", '<html lang="en">')
    .replace("<head>", `<head>${NO_LOADING}`)
    .replace(KEYDOWN, `${KEYDOWN} saveSelection();`)
    .replace("</body>", `${SET_UP}</body>`);
