import {useEffect, useImperativeHandle, useRef} from "react";
import {TextInput} from "react-native";

/** Stands in for the editor's page: it holds HTML, and answers the editor's messages about it. */
export default function FakeWebView({ref, onLoad, onMessage}) {
    const html = useRef("");

    useImperativeHandle(ref, () => ({
        postMessage(text) {
            const {name, data} = JSON.parse(text);
            if (name === "setHtml") {
                html.current = data;
            } else if (name === "postHtml") {
                onMessage({nativeEvent: {data: JSON.stringify({type: "CONTENT_HTML_RESPONSE", data: html.current})}});
            }
        },
    }));
    useEffect(() => void onLoad(), [onLoad]);

    return <TextInput aria-label="Note HTML" onChangeText={(typed) => (html.current = typed)} />;
}
