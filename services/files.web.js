export async function saveFile(name, type, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], {type}));
    Object.assign(document.createElement("a"), {href, download: name}).click();
    URL.revokeObjectURL(href);
    return true;
}

export async function openFile(read) {
    // Safari sends no events to an input outside the page.
    const input = document.body.appendChild(
        Object.assign(document.createElement("input"), {type: "file", hidden: true}),
    );
    await new Promise((resolve) => Object.assign(input, {onchange: resolve, oncancel: resolve}).click());
    input.remove();
    return input.files.length > 0 ? read(input.files[0]) : null;
}
