import * as calendar from "@/lib/calendar/edits";
import * as movingOn from "@/lib/calendar/movingOn";
import * as assessments from "@/lib/gradebook/assessmentEdits";
import * as edits from "@/lib/gradebook/edits";
import * as reportCard from "@/lib/gradebook/reportCard";
import * as subjects from "@/lib/gradebook/subjectEdits";
import {renewAnswers} from "./answers";
import {editing} from "./editing";
import {syncReminders} from "./reminders";
import {action, useApp} from "./state";

export const ALL_TOPICS = ["sessions", "notes"];

/** For changes that also reach `topics`, through a subject's name or a cascade. */
export async function showBook(book, topics) {
    await renewAnswers(topics, {book});
    if (topics.includes("sessions")) {
        syncReminders();
    }
}

export const changeSettings = editing(edits.changeSettings);
export const finishFirstRun = editing(calendar.finishFirstRun);
export const saveYear = editing(calendar.saveYear);
export const saveGoal = editing(calendar.saveGoal);
export const saveSemester = editing(calendar.saveSemester);
export const startNextSemester = editing(movingOn.startNextSemester);
export const saveSubject = editing(subjects.saveSubject, (book) => showBook(book, ["sessions"]));
export const copySubjects = editing(subjects.copySubjects);
export const saveAssessment = editing(assessments.saveAssessment);
export const undoSave = editing(assessments.undoSave);
export const saveReportCard = editing(reportCard.saveReportCard);

export const changeScale = action(async ({repository}, maxMark) => {
    useApp.setState({book: await repository.rescale(maxMark)});
});
