import {router} from "expo-router";
import {ScrollView} from "react-native";
import Button from "@/components/inputs/Button";
import {goBack} from "@/components/navigation/go";
import EmptyState from "./EmptyState";

export default function Missing({what}) {
    return (
        <ScrollView>
            <EmptyState
                icon="help-circle-outline"
                title={`This ${what} no longer exists`}
                text="It may have been deleted."
            >
                <Button label={router.canGoBack() ? "Go back" : "Go to Home"} onPress={goBack} />
            </EmptyState>
        </ScrollView>
    );
}
