import {timeSpanText} from "../../lib/sessions";
import {capitalized} from "../../lib/text";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../lists/Row";

const ICONS = {planned: "ellipse-outline", done: "checkmark-circle", skipped: "remove-circle-outline"};

export default function SessionRow({session, dayText, onPress}) {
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
            onPress={onPress}
        />
    );
}
