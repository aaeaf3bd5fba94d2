import {useLocalSearchParams} from "expo-router";
import {useState} from "react";
import {SafeAreaView} from "react-native-safe-area-context";
import {StyleSheet} from "react-native";
import NoteList from "../../../components/notes/NoteList";
import {useNotes} from "../../../store/notes";
import {useBook} from "../../../store/useScreenState";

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
