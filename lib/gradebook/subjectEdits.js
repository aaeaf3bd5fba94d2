import {mapValues, pick} from "es-toolkit/object";
import {refuseIf} from "../common/errors.js";
import {withCurrentSemester} from "../schoolYear/edits.js";
import {changeSettings, existing, withSubject} from "./edits.js";
import {copySource, findSemester, timeline} from "./lookup.js";
import {findNamed, nameProblem, roomProblem, weightsProblem} from "./rules.js";

/** `moves` has a new category's id, or null, by assessment id. Other marks of a category that is gone join the rest. */
export function withCategories(subject, categories, moves = {}) {
    function place(assessment) {
        const wanted = assessment.id in moves ? moves[assessment.id] : assessment.categoryId;
        const categoryId = categories.some(({id}) => id === wanted) ? wanted : null;
        return categoryId === assessment.categoryId ? assessment : {...assessment, categoryId};
    }
    return {...subject, categories, assessments: subject.assessments.map(place)};
}

/** The same subject in other semesters, where it could take the new `name` too. */
export function namesakesToRename(years, subject, name) {
    return timeline(years).flatMap(({semester: {id, subjects}}) => {
        const namesake = id !== subject.semesterId && name !== subject.name && findNamed(subjects, subject.name);
        return namesake && !nameProblem("subjects", subjects, name, namesake.id) ? [namesake] : [];
    });
}

/** Without a `semesterId`, it goes into the current semester, which is created if there is none. */
export function saveSubject(book, {id, semesterId, categories, moves = {}, renameOthers, ...fields}, context) {
    const {name} = fields;
    const next = semesterId ? book : withCurrentSemester(book, context);
    const {semester} = existing(findSemester(next.years, semesterId ?? next.settings.currentSemesterId));
    refuseIf(nameProblem("subjects", semester.subjects, name, id));
    const base = id
        ? existing(semester.subjects.find((subject) => subject.id === id))
        : {
              id: context.newId(),
              semesterId: semester.id,
              byPoints: null,
              reported: null,
              categories: [],
              assessments: [],
          };

    const ownId = (category) => base.categories.find((stored) => stored.id === category.id)?.id ?? context.newId();
    const given = categories ?? base.categories;
    const own = given.map((category) => ({
        ...category,
        id: ownId(category),
        subjectId: base.id,
    }));
    const ownMoves = mapValues(moves, (to) => own[given.findIndex((category) => category.id === to)]?.id ?? null);
    const subject = withCategories({...base, ...fields}, own, ownMoves);
    refuseIf(roomProblem("categories", own, 0) ?? weightsProblem(subject));

    const others = id && renameOthers ? namesakesToRename(next.years, base, name) : [];
    const saved = [subject, ...others.map((other) => ({...other, name}))].reduce(withSubject, next);
    const isAnswer = id && subject.byPoints !== null && subject.byPoints !== base.byPoints;
    return isAnswer ? changeSettings(saved, {lastByPoints: subject.byPoints}) : saved;
}

/** What copying into a semester takes (`fresh`) and skips (`skipped`), and from which `source`. */
export function subjectsToCopy(years, semesterId) {
    const {subjects} = existing(findSemester(years, semesterId)).semester;
    const source = copySource(years, semesterId);
    const offered = source?.semester.subjects ?? [];
    const isThere = ({name}) => findNamed(subjects, name) !== undefined;
    return {source, fresh: offered.filter((subject) => !isThere(subject)), skipped: offered.filter(isThere)};
}

const COPIED = ["name", "coefficient", "colour", "targetMark", "categories", "byPoints"];

export const copySubject = (book, subject, semesterId, context) =>
    saveSubject(book, {...pick(subject, COPIED), semesterId}, context);

export function copySubjects(book, {semesterId}, context) {
    return subjectsToCopy(book.years, semesterId).fresh.reduce(
        (next, subject) => copySubject(next, subject, semesterId, context),
        book,
    );
}
