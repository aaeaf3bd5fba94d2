import {FlatList, StyleSheet, View} from "react-native";
import {colours} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";

// In screens. The default of 21 draws all 133 sessions of a full week.
const DRAWN_HEIGHT = 5;

/** A list that scrolls with its `header` and `footer`, above a `pinned` row that never covers it. */
export default function ListScreen({header, records, renderRow, emptyText, footer, pinned, ...props}) {
    const empty = emptyText ? (
        <Section>
            <AppText variant="detail">{emptyText}</AppText>
        </Section>
    ) : null;

    return (
        <View style={styles.screen}>
            <FlatList
                testID="list"
                data={records}
                windowSize={DRAWN_HEIGHT}
                keyboardShouldPersistTaps="handled"
                keyExtractor={(record) => record.id}
                renderItem={({item}) => renderRow(item)}
                ListHeaderComponent={header}
                ListEmptyComponent={empty}
                ListFooterComponent={footer}
                {...props}
            />
            {pinned ? (
                <View testID="pinned" style={styles.pinned}>
                    {pinned}
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1},
    pinned: {borderTopWidth: 1, borderColor: colours.outline, backgroundColor: colours.surface},
});
