import {findSemester, findSubject, findYear} from "@/lib/gradebook/lookup";
import {useShown} from "@/store/screenState";

const FINDERS = {year: (years, id) => ({year: findYear(years, id)}), semester: findSemester, subject: findSubject};

/** The name of a year, semester or subject (`what`), or undefined once the record is gone. */
export const useRecordName = (what, id) => useShown(({book}) => FINDERS[what](book.years, id)?.[what]?.name);
