import {findSemester, findSubject, findYear} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/hooks";

const FINDERS = {year: (years, id) => ({year: findYear(years, id)}), semester: findSemester, subject: findSubject};

/** The place of a year, semester or subject (`what`), which is empty once the record is gone. */
export const useRecordPlace = (what, id) => FINDERS[what](useBook().years, id) ?? {};
