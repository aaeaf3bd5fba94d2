import {ScrollView, StyleSheet} from "react-native";
import {colours} from "@/components/theme";
import EmptyState from "./EmptyState";

export default function FailureScreen(props) {
    return (
        <ScrollView testID="failure" style={styles.ground} contentContainerStyle={styles.content}>
            <EmptyState icon="alert-circle-outline" {...props} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    ground: {backgroundColor: colours.ground},
    content: {flexGrow: 1, justifyContent: "center"},
});
