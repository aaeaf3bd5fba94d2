import {clamp} from "es-toolkit/math";
import {useMemo, useState} from "react";
import {formatPlain, roundHalfUp} from "@/lib/common/numbers";
import {whatIfForecast, whatIfScope} from "@/lib/prediction/forecast";
import {whatIfSchema} from "@/lib/schemas/gradebook";

const UNSET = {text: "", average: null, error: null};

/** A supposed average, which lives only in this hook. It lapses when the real forecast changes. */
export function useWhatIf(forecast, maxMark) {
    const scope = useMemo(() => whatIfScope(forecast, maxMark), [forecast, maxMark]);
    const [entry, setEntry] = useState(UNSET);
    const {text, average, error} = entry.scope === scope ? entry : UNSET;

    return {
        scope,
        text,
        average,
        error,
        shown: average === null ? forecast : whatIfForecast(forecast, scope.index, average, maxMark),
        slide(position) {
            const value = clamp(roundHalfUp(position), scope.min, scope.max);
            setEntry({scope, text: formatPlain(value), average: value, error: null});
        },
        type(typed) {
            const result = whatIfSchema(scope).safeParse(typed);
            setEntry({scope, text: typed, average: result.data ?? null, error: result.error?.issues[0].message});
        },
        reset: () => setEntry(UNSET),
    };
}
