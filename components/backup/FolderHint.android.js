import AppText from "@/components/ui/AppText";

/**
 * From Android 11, the folder picker refuses Download and the storage's root. It is not given a folder to open at:
 * Expo serializes a waiting picker's options when Android destroys the activity, and a `Uri` in them would throw.
 */
export default function FolderHint() {
    return (
        <AppText variant="detail">
            When asked for a folder, open Documents or create a new one. Android does not allow Download.
        </AppText>
    );
}
