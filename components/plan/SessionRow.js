import {isEqual} from "es-toolkit/predicate";
import {memo} from "react";
import {timeSpanText} from "../../lib/sessions";
import {capitalized} from "../../lib/text";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../lists/Row";

const ICONS = {planned: "ellipse-outline", done: "checkmark-circle", skipped: "remove-circle-outline"};

function SessionRow({session, dayText, onPress}) {
    const {subjectName, colour, status, reminderMin} = session;
    const reminder = status === "planned" && reminderMin !== null && `reminder ${reminderMin} min before`;
    return (
        <Row
            testID="session"
            leading={<Icon name={ICONS[status]} colour={colour} />}
            title={subjectName}
            detail={[dayText, timeSpanText(session), reminder].filter(Boolean).join(" · ")}
            figure={status === "planned" ? null : <AppText variant="detail">{capitalized(status)}</AppText>}
            band={colour}
            onPress={() => onPress(session)}
        />
    );
}

// Each query makes new objects, so rows compare by value.
export default memo(SessionRow, isEqual);
