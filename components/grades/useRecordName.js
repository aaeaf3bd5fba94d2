import {findSemester, findSubject, findYear} from "@/lib/gradebook/lookup";
import {useApp} from "@/store/state";

const FINDERS = {year: (years, id) => ({year: findYear(years, id)}), semester: findSemester, subject: findSubject};

/** The name of a year, semester or subject (`what`), or undefined once the record is gone. */
export const useRecordName = (what, id) => useApp(({book}) => FINDERS[what](book.years, id)?.[what]?.name);
