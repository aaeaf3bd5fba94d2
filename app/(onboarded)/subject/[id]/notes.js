import {useLocalSearchParams} from "expo-router";
import {useState} from "react";
import {StyleSheet} from "react-native";
import {SafeAreaView} from "react-native-safe-area-context";
import NoteList from "@/components/notes/NoteList";
import {useBook} from "@/store/hooks";
import {useNotes} from "@/store/notes";

export default function SubjectNotes() {
    const [subjectId, setSubjectId] = useState(useLocalSearchParams().id);
    return (
        <SafeAreaView edges={["bottom"]} style={styles.screen}>
            <NoteList book={useBook()} query={useNotes()} subjectId={subjectId} onFilter={setSubjectId} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1},
});
