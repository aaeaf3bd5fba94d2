import {useState} from "react";
import {useFormContext, useWatch} from "react-hook-form";
import FormText from "@/components/forms/FormText";
import Choice from "@/components/inputs/Choice";
import LinkButton from "@/components/inputs/LinkButton";

const USUAL = [
    {value: "0.5", label: "×0.5"},
    {value: "1", label: "×1"},
    {value: "2", label: "×2"},
    {value: "0", label: "Does not count"},
];

/** Behind one line, as most marks need none of it. If it `offersCategory`, its `children` are that choice. */
export default function CountsFields({offersCategory, children}) {
    const {setValue, getValues} = useFormContext();
    const counts = useWatch({name: "counts"});
    const [open, setOpen] = useState(counts !== "1" || (offersCategory && getValues("categoryId") !== null));

    return open ? (
        <>
            <Choice
                label="How much does it count?"
                options={USUAL}
                value={counts}
                onChange={(value) => setValue("counts", value, {shouldDirty: true})}
            />
            <FormText
                name="counts"
                label="Counts (coefficient)"
                hint="Or type any number: 3 counts like three marks."
                numeric
            />
            {offersCategory ? children : null}
        </>
    ) : (
        <LinkButton
            icon="chevron-down"
            label={`It counts more or less (coefficient)${offersCategory ? ", or in a category" : ""}`}
            onPress={() => setOpen(true)}
        />
    );
}
