import {useState} from "react";
import Select from "@/components/inputs/Select";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {formatFigure, snap} from "@/lib/common/numbers";
import {listOf} from "@/lib/common/text";
import {semesterChoices, timeline} from "@/lib/gradebook/lookup";
import {rankSubjects, semesterAverage} from "@/lib/grades/averages";
import {useBook} from "@/store/state";
import SubjectBars from "./SubjectBars";

export default function SubjectComparison() {
    const {years, settings} = useBook();
    const {maxMark} = settings;
    const graded = timeline(years).filter(({semester}) => semesterAverage(semester, maxMark) !== null);
    const [chosenId, setChosenId] = useState(settings.currentSemesterId);
    const {semester} = graded.find((place) => place.semester.id === chosenId) ?? graded.at(-1);
    const ranking = rankSubjects(semester, maxMark);
    const differ = snap(ranking[0].mark) > snap(ranking.at(-1).mark);

    function describe({mark}) {
        const tied = ranking.filter((other) => snap(other.mark) === snap(mark));
        return `${listOf(tied.map(({subject}) => subject.name))} (${formatFigure(mark)})`;
    }

    return (
        <Section heading="Your subjects">
            <Select label="Semester" options={semesterChoices(graded)} value={semester.id} onChange={setChosenId} />
            {differ ? (
                <>
                    <AppText>Best subject: {describe(ranking[0])}</AppText>
                    <AppText>Weakest subject: {describe(ranking.at(-1))}</AppText>
                </>
            ) : null}
            <SubjectBars ranking={ranking} maxMark={maxMark} />
        </Section>
    );
}
