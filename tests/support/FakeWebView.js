import {useEffect, useImperativeHandle, useRef, useState} from "react";
import {Button, Platform, TextInput} from "react-native";

// As in the library's editor.js.
const CHANGE_DELAY_MS = 50;

/**
 * Stands in for react-native-webview with the editor's page in it: it holds HTML, and answers the editor's messages.
 * As in RNCWebViewImpl.m and RNCWebViewClient.java, a killed process sends one event, whose name depends on the
 * platform; nothing reloads the view, which stays blank and deaf. An iPhone's keyboard has Done unless its bar is hidden.
 */
export default function FakeWebView({ref, onLoad, onMessage, hideKeyboardAccessoryView, ...events}) {
    const page = useRef({html: "", alive: true}).current;
    const [shown, setShown] = useState("");
    const send = (type) => page.alive && onMessage({nativeEvent: {data: JSON.stringify({type, data: page.html})}});

    function setHtml(html) {
        page.html = page.alive ? html : "";
        setShown(page.html);
    }

    function handleTyping(html) {
        setHtml(html);
        setTimeout(() => send("CONTENT_CHANGE"), CHANGE_DELAY_MS);
    }

    function kill() {
        page.alive = false;
        setHtml("");
        events[Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone"]?.({nativeEvent: {}});
    }

    useImperativeHandle(ref, () => ({
        postMessage(text) {
            const {name, data} = JSON.parse(text);
            if (name === "setHtml") {
                setHtml(data);
            } else if (name === "postHtml") {
                send("CONTENT_HTML_RESPONSE");
            }
        },
    }));
    useEffect(() => void onLoad(), [onLoad]);

    return (
        <>
            <TextInput aria-label="Note HTML" value={shown} onChangeText={handleTyping} />
            <Button title="Kill the web process" accessibilityLabel="Kill the web process" onPress={kill} />
            {Platform.OS === "ios" && !hideKeyboardAccessoryView ? <Button title="Keyboard: Done" /> : null}
        </>
    );
}
