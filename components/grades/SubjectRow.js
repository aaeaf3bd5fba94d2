import {memo} from "react";
import {subjectMark} from "../../lib/grades";
import ColourDot from "../lists/ColourDot";
import GradeRow from "../lists/GradeRow";
import {goTo} from "../navigation";

export default memo(function SubjectRow({subject, detail, settings}) {
    return (
        <GradeRow
            leading={<ColourDot colour={subject.colour} />}
            title={subject.name}
            detail={detail}
            mark={subjectMark(subject)}
            settings={settings}
            onPress={goTo(`/subject/${subject.id}`)}
        />
    );
});
