import {memo} from "react";
import {formatDate} from "../../lib/dates";
import Row from "../lists/Row";
import {goTo} from "../navigation";

export default memo(function NoteRow({note, subject}) {
    return (
        <Row
            testID="note"
            title={note.title}
            detail={`${subject.name} · ${formatDate(note.updatedAt)}`}
            band={subject.colour}
            onPress={goTo(`/note/${note.id}/edit`)}
        />
    );
});
