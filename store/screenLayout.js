import {useApp} from "./state";

function AfterLoad({children}) {
    return useApp((state) => state.book !== null) ? children : null;
}

/** For every navigator. Navigators are drawn while the gradebook is still being read, and screens wait for it. */
export function screenLayout({route, children}) {
    return route.name.startsWith("(") ? children : <AfterLoad>{children}</AfterLoad>;
}
