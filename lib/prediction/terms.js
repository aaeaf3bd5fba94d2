import {semesterIndex, timeline} from "../gradebook/lookup.js";
import {elapsedShare} from "../schoolYear/spans.js";

/** Every semester's place on `day`, with whether it is `finished` and the share of its dates that has `elapsed`. */
export function termsOf({years, settings}, day) {
    const current = semesterIndex(years, settings.currentSemesterId);
    return timeline(years).map((place, index) => ({
        ...place,
        finished: index < current,
        elapsed: index < current ? 1 : elapsedShare(place.semester, day),
    }));
}
