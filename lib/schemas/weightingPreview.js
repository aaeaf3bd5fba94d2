import {formatPlain} from "../common/numbers.js";
import {canShareWeights} from "../gradebook/assessmentEdits.js";
import {UNCHOSEN} from "../gradebook/defaults.js";
import {shareText, weightChanges} from "../grades/weightWording.js";
import {tryWeighting, weightingSchema} from "./assessment.js";

/**
 * What the assessment form says about a weighting as it is typed: a `hint` with its share or its problem, and the
 * `offers` to make room for it. They are tried as a save would be, so each does what it says.
 */
export function previewWeighting(subject, stored, {outOf, ...typed}, maxMark) {
    function attempt(room) {
        const {data} = weightingSchema(subject, stored).safeParse({...typed, room});
        return data && {weighting: data, ...tryWeighting(subject, stored, {...data, outOf})};
    }
    const share = (tried) => shareText(tried.subject, tried.assessment, maxMark);

    const draft = typed.id !== UNCHOSEN && attempt(null);
    if (!draft || !draft.problem) {
        return {hint: draft ? share(draft) : null, offers: []};
    }

    function offer(room, label, lead) {
        const tried = attempt(room);
        if (!tried || tried.problem) {
            return [];
        }
        const changes = weightChanges(subject, tried.subject, tried.assessment.id, maxMark);
        return [{room, label, text: [...lead(tried), ...changes].join("\n")}];
    }

    const isAtWeight = draft.field === "weight";
    const claimed = draft.weighting.weight ?? draft.weighting.newCategory?.weight;
    return {
        hint: isAtWeight ? draft.problem : null,
        offers: [
            ...(isAtWeight && !stored && canShareWeights(subject)
                ? offer("share", "Count it like the others", (tried) => [share(tried)])
                : []),
            ...(claimed ? offer("shrink", `Make room for ${formatPlain(claimed)}%`, () => []) : []),
        ],
    };
}
