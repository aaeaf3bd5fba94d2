import {ScrollView, StyleSheet} from "react-native";
import EmptyState from "@/components/ui/EmptyState";

const MESSAGES = {
    "in-use": {
        title: "Already open in another tab",
        text: "Your marks can be open in only one tab at a time. Close the other tab, then reload this one.",
    },
    newer: {
        title: "This app needs an update",
        text: "Your marks were saved by a newer version of the app. They have not been changed. Update the app to open them.",
    },
    unreadable: {
        title: "Your marks could not be opened",
        text: "The app’s database cannot be read, and has not been changed. Check that the device has free space, then open the app again.",
    },
};

export default function StartFailure({problem}) {
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState icon="alert-circle-outline" {...MESSAGES[problem]} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: "center"},
});
