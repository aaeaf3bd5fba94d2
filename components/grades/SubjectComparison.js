import {useState} from "react";
import {semesterChoices, timeline} from "../../lib/gradebook/lookup";
import {rankSubjects, semesterAverage} from "../../lib/grades";
import {formatFigure, snap} from "../../lib/numbers";
import {listOf} from "../../lib/text";
import AppText from "../AppText";
import SubjectBars from "../charts/SubjectBars";
import Select from "../inputs/Select";
import Section from "../Section";

export default function SubjectComparison({years, settings}) {
    const graded = timeline(years).filter(({semester}) => semesterAverage(semester) !== null);
    const [chosenId, setChosenId] = useState(settings.currentSemesterId);
    const {semester} = graded.find((place) => place.semester.id === chosenId) ?? graded.at(-1);
    const ranking = rankSubjects(semester);

    function describe({mark}) {
        const tied = ranking.filter((other) => snap(other.mark) === snap(mark));
        return `${listOf(tied.map(({subject}) => subject.name))} (${formatFigure(mark)})`;
    }

    return (
        <Section heading="Your subjects">
            <Select label="Semester" options={semesterChoices(graded)} value={semester.id} onChange={setChosenId} />
            <AppText>Best subject: {describe(ranking[0])}</AppText>
            <AppText>Weakest subject: {describe(ranking.at(-1))}</AppText>
            <SubjectBars ranking={ranking} maxMark={settings.maxMark} />
        </Section>
    );
}
