import {useWatch} from "react-hook-form";
import Notice from "@/components/ui/Notice";
import {sessionSchema} from "@/lib/schemas/session";

/** `warningsFor(values)` gives the texts. This alone is drawn again at each key press. */
export default function SessionWarnings({warningsFor}) {
    const {data: values} = sessionSchema.safeParse(useWatch());
    const warnings = values ? warningsFor(values) : [];
    return warnings.length > 0 ? (
        <Notice testID="warnings" role="alert" text={`${warnings.join(" ")} You can still save it.`} />
    ) : null;
}
