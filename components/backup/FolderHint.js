/** Only Android's folder picker refuses folders. */
export default function FolderHint() {
    return null;
}
