import {memo} from "react";
import ColourDot from "@/components/lists/ColourDot";
import {goTo} from "@/components/navigation/go";
import {subjectMark} from "@/lib/grades/averages";
import GradeRow from "./GradeRow";

export default memo(function SubjectRow({subject, detail}) {
    return (
        <GradeRow
            leading={<ColourDot colour={subject.colour} />}
            title={subject.name}
            detail={detail}
            mark={subjectMark(subject)}
            onPress={goTo(`/subject/${subject.id}`)}
        />
    );
});
