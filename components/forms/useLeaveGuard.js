import {useNavigation, usePreventRemove} from "@react-navigation/native";
import {useRef} from "react";
import {goBack} from "@/components/navigation/go";
import {confirm} from "@/components/overlays/overlays";

const QUESTION = {
    title: "Discard your changes?",
    text: "What you changed here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
};

/** Asks before any way back loses `unsaved` changes. Gives a function that leaves without asking. */
export function useLeaveGuard(unsaved) {
    const navigation = useNavigation();
    const finished = useRef(false);

    usePreventRemove(unsaved, async ({data}) => {
        if (finished.current || (await confirm(QUESTION))) {
            navigation.dispatch(data.action);
        }
    });

    return function leave() {
        finished.current = true;
        // The student may have gone back already, while the save was under way.
        if (navigation.isFocused()) {
            goBack();
        }
    };
}
