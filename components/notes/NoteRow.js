import {memo} from "react";
import Row from "@/components/lists/Row";
import {goTo} from "@/components/navigation/go";
import {formatDate} from "@/lib/common/dates";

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
