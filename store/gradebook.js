import * as edits from "@/lib/gradebook/edits";
import * as reportCard from "@/lib/gradebook/reportCard";
import {editing} from "./editing";
import {syncReminders} from "./reminders";
import {action, revised, useApp} from "./state";

/** For changes that can reach sessions and notes, through a subject's name or a cascade. */
export function showEverywhere(book) {
    useApp.setState({book, ...revised("sessionsRevision"), ...revised("notesRevision")});
    syncReminders();
}

export const finishFirstRun = editing(edits.finishFirstRun);
export const changeSettings = editing(edits.changeSettings);
export const saveYear = editing(edits.saveYear);
export const saveSemester = editing(edits.saveSemester);
export const saveSubject = editing(edits.saveSubject, showEverywhere);
export const copySubjects = editing(edits.copySubjects);
export const saveAssessment = editing(edits.saveAssessment);
export const saveReportCard = editing(reportCard.saveReportCard);

export const changeScale = action(async ({repository}, maxMark) => {
    useApp.setState({book: await repository.rescale(maxMark)});
});
