import {Fragment, use} from "react";
import {useFormContext} from "react-hook-form";
import {StyleSheet} from "react-native";
import {ReturnKeyContext} from "@/components/forms/ReturnKeyContext";
import Button from "@/components/inputs/Button";
import {colours} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Notice from "@/components/ui/Notice";

/** The `offers` ({room, text, label}) for a weight that does not fit. Each saves. */
export default function RoomOffers({offers}) {
    const {setValue} = useFormContext();
    const returnKey = use(ReturnKeyContext);

    // An offer holds for one try, so that a later Save changes no weight unasked.
    async function accept(room) {
        setValue("room", room);
        await returnKey.submit();
        setValue("room", null);
    }

    return (
        <Notice testID="room" text="This weight does not fit.">
            {offers.map(({room, text, label}) => (
                <Fragment key={room}>
                    <AppText variant="detail" style={styles.text}>
                        {text}
                    </AppText>
                    <Button secondary label={label} onPress={() => accept(room)} />
                </Fragment>
            ))}
        </Notice>
    );
}

const styles = StyleSheet.create({
    text: {color: colours.text},
});
