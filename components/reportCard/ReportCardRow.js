import {memo} from "react";
import {useFormState} from "react-hook-form";
import {StyleSheet, View} from "react-native";
import FormText from "@/components/forms/FormText";
import {useScaledWidth} from "@/components/hooks/useScaledWidth";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";

/** Its errors go underneath, where they have the row's whole width. */
export default memo(function ReportCardRow({index, next, focus, onTyped}) {
    const path = `rows.${index}`;
    const {errors} = useFormState({
        name: ["name", "coefficient", "mark"].map((field) => `${path}.${field}`),
        exact: true,
    });
    const number = index + 1;
    const width = useScaledWidth(72);
    return (
        <View>
            <Wrap style={styles.row}>
                <FormText
                    name={`${path}.name`}
                    label="Subject"
                    aria-label={`Subject ${number}`}
                    errorElsewhere
                    autoFocus={focus === "name"}
                    next={`${path}.coefficient`}
                    style={{flexGrow: 1, flexBasis: 1.7 * width}}
                    onTyped={onTyped}
                />
                <FormText
                    name={`${path}.coefficient`}
                    label="Coeff."
                    aria-label={`Coefficient ${number}`}
                    errorElsewhere
                    numeric
                    next={`${path}.mark`}
                    style={{width}}
                />
                <FormText
                    name={`${path}.mark`}
                    label="Mark"
                    aria-label={`Final mark ${number}`}
                    errorElsewhere
                    numeric
                    autoFocus={focus === "mark"}
                    next={next}
                    style={{width}}
                />
            </Wrap>
            {Object.values(errors.rows?.[index] ?? {}).map(({message}) => (
                <AppText key={message} role="alert" variant="error">
                    {message}
                </AppText>
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    row: {alignItems: "flex-end", columnGap: space.tiny},
});
