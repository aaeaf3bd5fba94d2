import {useNavigation, usePreventRemove} from "@react-navigation/native";
import {useLayoutEffect, useRef} from "react";
import {closeScreen} from "@/components/navigation/go";
import {keepHistory} from "@/components/navigation/keepHistory";
import {confirm} from "@/components/overlays/overlays";

const QUESTION = {
    title: "Discard your changes?",
    text: "What you changed here has not been saved.",
    confirmLabel: "Discard",
    destructive: true,
    cancelLabel: "Keep editing",
};

/** Asks before any way back loses `unsaved` changes. Gives a function that leaves without asking. */
export function useLeaveGuard(unsaved) {
    const navigation = useNavigation();
    const finished = useRef(false);

    // A form whose record was deleted has nothing to lose, and React Navigation's listener outlives it by a moment.
    useLayoutEffect(() => {
        finished.current = false;
        return () => {
            finished.current = true;
        };
    }, []);

    usePreventRemove(unsaved, async ({data}) => {
        if (finished.current) {
            return navigation.dispatch(data.action);
        }
        keepHistory(data.action);
        if (await confirm(QUESTION)) {
            navigation.dispatch(data.action);
        }
    });

    return function leave() {
        finished.current = true;
        closeScreen(navigation);
    };
}
