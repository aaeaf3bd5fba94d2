import {useIsFocused, useNavigation, useRoute} from "@react-navigation/native";
import {useLayoutEffect} from "react";
import {ScrollView} from "react-native";
import Button from "@/components/inputs/Button";
import {closeScreen} from "@/components/navigation/go";
import {resetToHome, wasOpenAtDeletion} from "@/components/navigation/openScreens";
import EmptyState from "./EmptyState";

/** Stands in for a record that is not there. If the student has just deleted it, the screen leaves unseen. */
export default function Missing({what}) {
    const navigation = useNavigation();
    const focused = useIsFocused();
    const deleted = wasOpenAtDeletion(useRoute());

    useLayoutEffect(() => {
        if (deleted && focused) {
            closeScreen(navigation);
        }
    }, [deleted, focused, navigation]);

    return deleted ? null : (
        <ScrollView>
            <EmptyState
                icon="help-circle-outline"
                title={`This ${what} no longer exists`}
                text="It may have been deleted."
            >
                <Button label="Go to Home" onPress={resetToHome} />
            </EmptyState>
        </ScrollView>
    );
}
