import {useEffect} from "react";

const PAUSE_MS = 400;

// A route's modules run when it first opens. These two take longest, so they run ahead, once Home is on screen.
const LOADERS = [() => require("../lib/schemas/gradebook"), () => require("./charts/marks")];

export function useWarmUp() {
    useEffect(() => {
        const timers = LOADERS.map((load, turn) => setTimeout(load, PAUSE_MS * (turn + 1)));
        return () => timers.forEach((timer) => clearTimeout(timer));
    }, []);
}
