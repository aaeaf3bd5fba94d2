/** Applies [find, replacement] pairs. It throws if the library's page no longer has exactly one place for a patch. */
export function patchPage(page, patches) {
    return patches.reduce((patched, [find, replacement]) => {
        const parts = patched.split(find);
        if (parts.length !== 2) {
            throw new Error(`The editor's page has ${parts.length - 1} places for the patch at: ${find}`);
        }
        return parts.join(replacement);
    }, page);
}
