import * as reportCard from "@/lib/gradebook/reportCard";
import * as ending from "@/lib/schoolYear/ending";
import {editing} from "./state";

export const extendSemester = editing(ending.extendSemester);
export const removeReportedMark = editing(reportCard.removeReportedMark);
export const undoCardChange = editing(reportCard.undoCardChange);
