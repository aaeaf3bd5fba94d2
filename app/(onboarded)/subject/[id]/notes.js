import {useLocalSearchParams} from "expo-router";
import {StyleSheet} from "react-native";
import {SafeAreaView} from "react-native-safe-area-context";
import NoteList from "@/components/notes/NoteList";

export default function SubjectNotes() {
    return (
        <SafeAreaView edges={["bottom"]} style={styles.screen}>
            <NoteList subjectId={useLocalSearchParams().id} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1},
});
